import { LIMITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { HeroCard } from '../common/Card.js';
import { Emoji } from '../common/Emoji.js';
import { Row, RowGroup } from '../common/Row.js';
import { Text } from '../common/Text.js';

const FEATURE_EMOJIS = { lists: '📚', ai: '🎙️', restock: '💡', sync: '📱' };

/** What Pro includes, led by the `reason` for which the paywall opened. */
export function PaywallPitch({ reason }) {
  const { t } = useTranslation('account');
  return (
    <>
      <HeroCard style={styles.hero}>
        <View style={styles.heroText}>
          <Text role="heading" variant="display" color="onHero">
            {t('paywall.title')}
          </Text>
          <Text variant="paragraph" color="onHeroSecondary">
            {t([`paywall.reasons.${reason}`, 'paywall.reasons.default'], {
              limit: LIMITS.freeListCount,
            })}
          </Text>
        </View>
        <Emoji emoji="🛍️" size={80} />
      </HeroCard>
      <RowGroup>
        {Object.entries(FEATURE_EMOJIS).map(([feature, emoji]) => (
          <Row key={feature} emoji={emoji} title={t(`paywall.features.${feature}`)} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', padding: 20 },
  heroText: { flex: 1, gap: SPACING.xs },
});
