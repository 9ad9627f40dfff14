import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme.js';
import { useListMembers } from '../../hooks/sharing/useListMembers.js';
import { useMembersLabel } from '../../hooks/sharing/useMembersLabel.js';
import { Text } from '../common/Text.js';
import { SyncIndicator } from '../sync/SyncIndicator.js';

// At a larger scale the line would be larger than the title above it.
const MAX_FONT_SCALE = 1.4;

/** The line below a list's name: a notice about sync, or else the length of its trip and its members. */
export function ListSubtitle({ list }) {
  const { t } = useTranslation('templates');
  const members = useListMembers(list.id);
  const hasNights = getListTraits(list.type).canPackAgain && list.nightCount !== null;
  const parts = [
    hasNights && t('nights.count', { count: list.nightCount }),
    useMembersLabel(members),
  ].filter(Boolean);
  const details = parts.length > 0 && (
    <Text
      variant="caption"
      color="textSecondary"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {parts.join(' · ')}
    </Text>
  );
  // Both do not fit in one line, and a second line would shift the rows under a finger.
  return (
    <View style={[styles.line, details && styles.captionHeight]}>
      <SyncIndicator fallback={details} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  captionHeight: { minHeight: TYPOGRAPHY.caption.lineHeight },
});
