import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, TYPOGRAPHY } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { IconButton } from '../controls/IconButton.js';
import { Text } from '../Text.js';

const LONG_TITLE_LENGTH = 24;
const NARROW_WINDOW_WIDTH = 360;
const DISMISS_ICONS = { back: 'chevron-back', close: 'close' };

/** In a narrow window, one word of a full headline can be wider than the space between buttons. */
function useTitleVariant(title) {
  const { width } = useWindowDimensions();
  return width < NARROW_WINDOW_WIDTH || title?.length > LONG_TITLE_LENGTH
    ? 'narrowHeadline'
    : 'headline';
}

/**
 * The header of a stack screen. `dismissal` is 'back', 'close' or null; children are actions, and
 * `subtitle` is an element below the title.
 * Not Paper's Appbar, which has a fixed height and truncates its title to one line.
 */
export function ScreenHeader({ title, subtitle, dismissal = 'back', onDismiss, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleVariant = useTitleVariant(title);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.header, isTextLarge && styles.tightHeader]}>
      {dismissal && (
        <IconButton
          icon={DISMISS_ICONS[dismissal]}
          label={t(dismissal)}
          onPress={onDismiss ?? navigation.goBack}
          style={styles.dismiss}
        />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <Text role="heading" variant={titleVariant} numberOfLines={3}>
            {title}
          </Text>
        )}
        {subtitle}
      </View>
      {children}
    </View>
  );
}

/** The large header of a tab. `caption` is an element for the line above it. Children are actions. */
export function TabHeader({ title, caption, children }) {
  return (
    <View style={styles.tabHeader}>
      {caption && <View style={styles.tabCaption}>{caption}</View>}
      <View style={styles.tabTitle}>
        <Text role="heading" variant="display">
          {title}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tightHeader: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
  dismiss: { marginRight: SPACING.xs },
  title: { flex: 1 },
  tabHeader: {
    minHeight: 88,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // Its height is fixed, so that a change of caption shifts no row.
  tabCaption: {
    width: '100%',
    minHeight: TYPOGRAPHY.paragraph.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.md,
    paddingLeft: SPACING.xs,
  },
  tabTitle: { flexGrow: 1, maxWidth: '100%', paddingLeft: SPACING.xs },
});
