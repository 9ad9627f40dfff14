import { getListTraits } from '@tallybag/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useMembersLabel } from '../../hooks/sharing/useMembersLabel.js';
import { Text } from '../common/Text.js';
import { SyncIndicator } from '../sync/SyncIndicator.js';

/** The line below a list's name: the length of its trip, its members and the state of sync. */
export function ListSubtitle({ list }) {
  const { t } = useTranslation('templates');
  const hasNights = getListTraits(list.type).canPackAgain && list.nightCount !== null;
  const parts = [
    hasNights && t('nights.count', { count: list.nightCount }),
    useMembersLabel(list.id),
  ].filter(Boolean);
  return (
    <View style={styles.line}>
      {parts.length > 0 && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {parts.join(' · ')}
        </Text>
      )}
      <SyncIndicator isInline />
    </View>
  );
}

const styles = StyleSheet.create({
  // A second line for the sync label would shift the rows under a finger.
  line: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
});
