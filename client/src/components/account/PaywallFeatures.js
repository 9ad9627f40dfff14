import { LIMITS } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { HeroCard } from '../common/layout/Card.js';
import { BrandMark } from '../common/BrandMark.js';
import { Row, RowGroup } from '../common/controls/Row.js';
import { Text } from '../common/Text.js';

// Below this height the full-size layout would push the plans out of view.
const COMPACT_MAX_HEIGHT = 700;

const FEATURE_EMOJIS = { lists: '📚', ai: '🎙️', restock: '💡', sync: '📱' };

/** The Pro features, below a heading that names the `reason` for which the paywall opened. */
export function PaywallFeatures({ reason }) {
  const { t } = useTranslation('account');
  const isTextLarge = useIsTextLarge();
  const isCompact = useWindowDimensions().height <= COMPACT_MAX_HEIGHT;
  return (
    <>
      <HeroCard style={[styles.hero, !isCompact && styles.largeHero]}>
        <View style={styles.heroText}>
          <Text role="heading" variant={isCompact ? 'headline' : 'display'} color="onHero">
            {t('paywall.title')}
          </Text>
          <Text variant="paragraph" color="onHeroSecondary">
            {t([`paywall.reasons.${reason}`, 'paywall.reasons.default'], {
              limit: LIMITS.freeListCount,
            })}
          </Text>
        </View>
        {!isTextLarge && <BrandMark size={isCompact ? 52 : 84} />}
      </HeroCard>
      <RowGroup>
        {Object.entries(FEATURE_EMOJIS).map(([feature, emoji]) => (
          <Row
            key={feature}
            emoji={emoji}
            title={t(`paywall.features.${feature}`)}
            style={isCompact && styles.compactRow}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center' },
  largeHero: { padding: 20 },
  compactRow: { minHeight: 40, paddingVertical: SPACING.xs },
  heroText: { flex: 1, gap: SPACING.xs },
});
