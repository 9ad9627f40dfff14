import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme.js';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Button } from '../controls/Button.js';
import { EmojiTile } from '../Emoji.js';
import { Text } from '../Text.js';
import { Card } from './Card.js';

/** A card that reports an event. Each of `actions` is the props of a `Button`, or falsy. */
export function NoticeCard({ emoji, tone = 'warning', title, message, warning, actions, style }) {
  const isTextLarge = useIsTextLarge();
  const buttons = actions.filter(Boolean);
  return (
    <Card style={style}>
      <View style={styles.heading}>
        {!isTextLarge && <EmojiTile emoji={emoji} color={`${tone}Container`} />}
        <View role="status" style={styles.text}>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
          {Boolean(warning) && (
            <Text variant="label" color="warning">
              {warning}
            </Text>
          )}
        </View>
      </View>
      {buttons.length > 0 && (
        <View style={styles.actions}>
          {buttons.map((props) => (
            <Button key={props.label} variant="tonal" style={styles.button} {...props} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: SPACING.lg },
});
