import { StyleSheet, View } from 'react-native';
import { useColors } from '../../../hooks/common/useColors.js';
import { Icon } from '../Icon.js';

const CHECK_COLORS = { primary: 'onPrimary', ai: 'onAi' };

/**
 * The box of a checkbox. The control that contains it carries the role and the state.
 * Not Paper's Checkbox, which ignores the icon setting and needs the Material icon font.
 */
export function CheckMark({ isChecked, tone = 'primary' }) {
  const colors = useColors();
  const colorStyle = isChecked
    ? { backgroundColor: colors[tone], borderColor: colors[tone] }
    : { borderColor: colors.outline };
  return (
    <View style={[styles.box, colorStyle]}>
      {isChecked && <Icon name="checkmark" size={18} color={CHECK_COLORS[tone]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 9,
  },
});
