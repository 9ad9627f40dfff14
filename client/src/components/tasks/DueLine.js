import { Icon } from '../common/Icon.js';
import { Text } from '../common/Text.js';

/** The line under an item's name. `text` is from `describeDue`. */
export function DueLine({ text, isOverdue = false, isRepeating }) {
  const color = isOverdue ? 'error' : 'textSecondary';
  return (
    <Text variant="caption" color={color}>
      {text}
      {isRepeating && (
        <>
          {'\u00A0'}
          <Icon name="repeat" size={13} color={color} />
        </>
      )}
    </Text>
  );
}
