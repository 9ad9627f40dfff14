import { StyleSheet, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useColors } from '../../hooks/common/useColors.js';
import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Touchable } from '../common/controls/Touchable.js';
import { Emoji } from '../common/Emoji.js';
import { Text } from '../common/Text.js';

/**
 * A row of the suggestion panel. `marker` and `title` are elements, children are its further
 * buttons, and the other props go to the row's own control.
 */
export function ChoiceRow({ marker, emoji, title, detail, warning, children, ...props }) {
  const colors = useColors();
  const isTextLarge = useIsTextLarge();
  return (
    <View style={styles.row}>
      <View style={[styles.divider, { backgroundColor: colors.divider }]} />
      <Touchable style={[styles.main, isTextLarge && styles.wideMain]} {...props}>
        {marker}
        {emoji && !isTextLarge && <Emoji emoji={emoji} size={26} />}
        <View style={styles.text}>
          {title}
          {detail && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
          )}
          {warning && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
        </View>
      </Touchable>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingRight: SPACING.sm,
  },
  // The panel clips the first row's divider.
  divider: { position: 'absolute', top: -1, left: SPACING.lg, right: SPACING.lg, height: 1 },
  main: {
    flexGrow: 1,
    flexBasis: 180,
    minHeight: SIZES.itemRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: SPACING.lg,
    paddingVertical: 6,
  },
  wideMain: { flexBasis: 260, flexShrink: 1 },
  buttons: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
