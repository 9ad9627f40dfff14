import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { RADIUS, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Card } from '../layout/Card.js';
import { Emoji } from '../Emoji.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { PressableSurface } from './PressableSurface.js';

/**
 * A title and optional subtitle between a leading and a trailing element. A button with `onPress`.
 * Large text omits `icon`, `emoji` and `leading`, which are decorative, and keeps `marker`.
 * Not Paper's List.Item, which reports a row without `onPress` to screen readers as disabled.
 */
export function Row({
  title,
  subtitle,
  icon,
  emoji,
  marker,
  leading,
  trailing,
  hasChevron = false,
  color,
  onPress,
  style,
  ...props
}) {
  const isTextLarge = useIsTextLarge();
  const rowStyle = [styles.row, isTextLarge && styles.wrappingRow];
  const content = (
    <>
      {marker}
      {!isTextLarge && leading}
      {icon && !isTextLarge && <Icon name={icon} color={color} />}
      {emoji && !isTextLarge && <Emoji emoji={emoji} />}
      <View style={isTextLarge ? styles.largeText : styles.text}>
        <Text color={color}>{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!onPress) {
    return (
      <View style={[rowStyle, style]} {...props}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={onPress}
      style={[rowStyle, styles.pressable, style]}
      {...props}
    >
      {content}
    </PressableSurface>
  );
}

/** Rows separated by dividers, on whatever surface contains them. */
export function RowList({ children, ...props }) {
  return (
    <View {...props}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A `RowList` on a card. */
export function RowGroup({ style, ...props }) {
  return (
    <Card style={[styles.group, style]}>
      <RowList {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // The ripple extends past the content, which stays aligned with the dividers.
  pressable: {
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', rowGap: SPACING.xs },
  text: { flex: 1 },
  largeText: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
  group: { paddingVertical: 0, borderRadius: RADIUS.group },
});
