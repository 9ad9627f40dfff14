import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Drags the row of `itemId` to the left by `distance` points, and releases it. */
export function swipeRow(itemId, { distance = 150 } = {}) {
  const events = [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationX: 0 },
    { translationX: -distance },
    { state: State.END, translationX: -distance, velocityX: 0 },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId(`swipe-${itemId}`), events));
}
