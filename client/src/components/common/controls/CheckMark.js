import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../../../hooks/common/createThemedStyles.js';
import { Icon } from '../Icon.js';

const CHECK_COLORS = { primary: 'onPrimary', ai: 'onAi' };

/**
 * The box of a checkbox. The control that contains it carries the role and the state.
 * Not Paper's Checkbox, which ignores the icon setting and needs the Material icon font.
 */
export function CheckMark({ isChecked, tone = 'primary' }) {
  const colorStyles = useColorStyles();
  return (
    <View style={[styles.box, colorStyles[isChecked ? tone : 'unchecked']]}>
      {isChecked && <Icon name="checkmark" size={18} color={CHECK_COLORS[tone]} />}
    </View>
  );
}

const useColorStyles = createThemedStyles((colors) => ({
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  ai: { backgroundColor: colors.ai, borderColor: colors.ai },
  unchecked: { borderColor: colors.outline },
}));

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
