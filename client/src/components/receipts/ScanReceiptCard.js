import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { useProAccess } from '../../hooks/account/useProAccess.js';
import { Badge } from '../common/Badge.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';
import { Emoji } from '../common/Emoji.js';
import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

/**
 * Opens the receipt's photos, after the paywall for a free user. `shop` holds the options of
 * `useReceiptScan`, with the fields of its scope spread. `onOpen` closes a sheet around the card.
 */
export function ScanReceiptCard({ shop, hasReceipt = false, onOpen, style }) {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const { isPro, requirePro } = useProAccess();
  const isTextLarge = useIsTextLarge();
  const title = t(hasReceipt ? 'card.titleAgain' : 'card.title');
  const subtitle = t(hasReceipt ? 'card.subtitleAgain' : 'card.subtitle');
  const badge = isPro ? null : t('card.pro');

  function openScan() {
    onOpen?.();
    requirePro('receipt', () => navigation.navigate('ScanReceipt', shop));
  }

  return (
    <PressableSurface
      aria-label={[title, subtitle, badge].filter(Boolean).join(', ')}
      background="aiContainer"
      onPress={openScan}
      style={[styles.card, style]}
    >
      {!isTextLarge && <Emoji emoji="🧾" size={40} />}
      <View style={styles.text}>
        <Text>{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      {badge ? (
        <Badge label={badge} color="ai" background="surface" style={styles.badge} />
      ) : (
        <Icon name="camera" size={24} color="ai" />
      )}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.group,
  },
  text: { flex: 1 },
  badge: { alignSelf: 'center' },
});
