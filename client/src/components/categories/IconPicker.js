import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CUSTOM_CATEGORY_ICONS } from '../../constants/customCategoryIcons.js';
import { RADIUS, SIZES } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { Emoji } from '../common/Emoji.js';
import { PressableSurface } from '../common/controls/PressableSurface.js';

export function IconPicker({ value, onChange }) {
  const { t } = useTranslation('categories');
  const colors = useColors();
  const selectedStyle = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={t('icon')} style={styles.grid}>
      {Object.entries(CUSTOM_CATEGORY_ICONS).map(([name, emoji]) => (
        <PressableSurface
          key={name}
          role="radio"
          aria-label={t(`icons.${name}`)}
          aria-checked={emoji === value}
          onPress={() => onChange(emoji)}
          style={[styles.option, emoji === value ? selectedStyle : { borderColor: colors.surface }]}
        >
          <Emoji emoji={emoji} size={32} />
        </PressableSurface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Six columns, or five where six would be narrower than a touch target.
  option: {
    flexGrow: 1,
    flexBasis: '16%',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.control,
  },
});
