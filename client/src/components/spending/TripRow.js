import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useFormatters } from '../../hooks/common/useFormatters.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { describeBuyer } from '../../hooks/spending/describeBuyer.js';
import { useSpendingDates } from '../../hooks/spending/useSpendingDates.js';
import { Row } from '../common/controls/Row.js';
import { EmojiTile } from '../common/Emoji.js';
import { Text } from '../common/Text.js';
import { MemberAvatar } from '../sharing/MemberAvatar.js';

const PICTURE_SIZE = 32;

export function TripRow({ trip, listName, accountId }) {
  const { t } = useTranslation('trips');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters(trip.currency);
  const { formatShortDay } = useSpendingDates();
  const isTextLarge = useIsTextLarge();
  const title = trip.storeName ?? listName ?? t('summary.title');
  const lines = t('lines', { count: trip.purchases.length });
  const subtitle = `${formatShortDay(trip.completedAt)} · ${lines}`;
  const buyer = describeBuyer(trip, { accountId, t });
  const hasAmount = trip.hasTotal || trip.totalMinor > 0;
  const total = hasAmount ? formatMoney(trip.totalMinor) : t('summary.noTotal');

  // The avatar is outside the button, whose label would otherwise have to start with its initial.
  return (
    <View style={styles.row}>
      {!isTextLarge && <TripPicture trip={trip} />}
      <Row
        aria-label={[title, subtitle, total, buyer].filter(Boolean).join(', ')}
        title={title}
        subtitle={subtitle}
        trailing={
          <Text
            variant={hasAmount ? 'button' : 'caption'}
            color={hasAmount ? 'text' : 'textSecondary'}
            isNumeric
          >
            {total}
          </Text>
        }
        hasChevron
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        style={styles.button}
      />
    </View>
  );
}

function TripPicture({ trip: { buyerId, buyerName } }) {
  if (buyerName === null) {
    return <EmojiTile emoji="🛒" size={PICTURE_SIZE} />;
  }
  return (
    <MemberAvatar member={{ accountId: buyerId, displayName: buyerName }} size={PICTURE_SIZE} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  button: { flex: 1 },
});
