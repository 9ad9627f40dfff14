import { useTranslation } from 'react-i18next';
import { useIsTextLarge } from '../../../hooks/common/useIsTextLarge.js';
import { Text } from '../../common/Text.js';

const NOON_HOUR = 12;
const EVENING_HOUR = 18;

function getDayPeriod() {
  const hour = new Date().getHours();
  if (hour < NOON_HOUR) {
    return 'morning';
  }
  return hour < EVENING_HOUR ? 'afternoon' : 'evening';
}

/** Decorative, so large text omits it. */
export function Greeting() {
  const { t } = useTranslation('lists');
  const isTextLarge = useIsTextLarge();
  if (isTextLarge) {
    return null;
  }
  return (
    <Text variant="paragraph" color="textSecondary">
      {t(`home.greeting.${getDayPeriod()}`)}
    </Text>
  );
}
