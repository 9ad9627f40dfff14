import { act, render, screen } from '@testing-library/react-native';
import {
  absorbSecondTap,
  DOUBLE_TAP_DURATION_MS,
  endDoubleTapGuard,
  recordTouch,
} from '../../../store/useDoubleTapStore.js';
import { DoubleTapGuard } from './DoubleTapGuard.js';

const queryGuardedArea = () => screen.queryByTestId('double-tap-guard');

beforeEach(() => {
  endDoubleTapGuard();
  recordTouch({ pageX: 100, pageY: 300 });
  render(<DoubleTapGuard />);
});

test('absorbSecondTap covers only the area of the last touch', () => {
  act(absorbSecondTap);

  expect(queryGuardedArea()).toHaveStyle({ left: 78, top: 278, width: 44, height: 44 });
});

test('the guard ends a double tap’s duration after the touch', () => {
  jest.advanceTimersByTime(DOUBLE_TAP_DURATION_MS - 1);
  act(absorbSecondTap);

  act(() => jest.advanceTimersByTime(1));

  expect(queryGuardedArea()).toBeNull();
});

test('absorbSecondTap does nothing long after the touch', () => {
  jest.advanceTimersByTime(DOUBLE_TAP_DURATION_MS);

  act(absorbSecondTap);

  expect(queryGuardedArea()).toBeNull();
});
