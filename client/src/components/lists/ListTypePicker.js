import { LIST_TYPES } from '@tallybag/common';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIST_TYPE_ICONS } from '../../constants/listTypes.js';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';

const FOUR_COLUMN_MIN_WIDTH = 380;

export const ListTypePicker = memo(function ListTypePicker({ value, onChange }) {
  const { t } = useTranslation('lists');
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= FOUR_COLUMN_MIN_WIDTH ? '25%' : '50%';
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  const unselectedStyle = {
    backgroundColor: colors.surfaceVariant,
    borderColor: colors.surfaceVariant,
  };
  return (
    <View role="radiogroup" aria-label={t('editor.type')} style={styles.options}>
      {LIST_TYPES.map((type) => (
        <View key={type} style={[styles.cell, { minWidth }]}>
          <PressableSurface
            role="radio"
            aria-label={t(`types.${type}`)}
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[styles.option, type === value ? selectedStyle : unselectedStyle]}
          >
            <Emoji emoji={LIST_TYPE_ICONS[type].emoji} size={36} />
            <Text variant="label">{t(`types.${type}`)}</Text>
          </PressableSurface>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { flexGrow: 1, padding: SPACING.xs },
  option: {
    alignItems: 'center',
    gap: 6,
    paddingVertical: SPACING.md,
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
