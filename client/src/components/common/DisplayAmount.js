import { useIsTextLarge } from '../../hooks/common/useIsTextLarge.js';
import { Text } from './Text.js';

const MAX_DISPLAY_LENGTH = 10;

/** A screen's main figure. At large text a long `amount` is smaller, so that it keeps its line. */
export function DisplayAmount({ amount, ...props }) {
  const isTooWide = useIsTextLarge() && amount.length > MAX_DISPLAY_LENGTH;
  return (
    <Text variant={isTooWide ? 'headline' : 'display'} isNumeric {...props}>
      {amount}
    </Text>
  );
}
