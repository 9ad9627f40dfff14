import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useDateLocale } from '../../hooks/common/useDateLocale.js';
import { useSessionState } from '../../hooks/account/useSession.js';
import { BrandMark } from '../common/BrandMark.js';
import { Button } from '../common/controls/Button.js';
import { HeroCard } from '../common/layout/Card.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

const STATUS_EMOJIS = { active: '✨', cancelled: '✨', lapsed: '⏰', pending: '💳' };
const DATE_FORMAT = { day: 'numeric', month: 'long', year: 'numeric' };

export function SubscriptionCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const locale = useDateLocale();
  const isTextLarge = useIsTextLarge();
  const status = useSessionState((state) =>
    state.isPaymentPending ? 'pending' : state.subscriptionStatus,
  );
  const isPro = useSessionState((state) => state.isPro);
  const expiresAt = useSessionState((state) => state.entitlement.expiresAt);
  const date = expiresAt && new Date(expiresAt).toLocaleDateString(locale, DATE_FORMAT);

  return (
    <HeroCard>
      <View style={styles.summary}>
        {!isTextLarge && <StatusPicture status={status} />}
        <View style={styles.text}>
          <Text variant="title" color="onHero">
            {t(`subscription.${status}.title`)}
          </Text>
          <Text variant="caption" color="onHeroSecondary">
            {t(`subscription.${status}.detail`, { date })}
          </Text>
        </View>
      </View>
      {!isPro && status !== 'pending' && (
        <Button
          variant="hero"
          label={t(`subscription.${status}.action`)}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </HeroCard>
  );
}

function StatusPicture({ status }) {
  return status === 'free' ? (
    <BrandMark size={40} />
  ) : (
    <Emoji emoji={STATUS_EMOJIS[status]} size={40} />
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
