import { Icon } from '../Icon.js';
import { Row } from './Row.js';

/** One option of a picker. Not Paper's RadioButton.Item, which has no subtitle or picture. */
export function OptionRow({ isSelected, ...props }) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
      {...props}
    />
  );
}
