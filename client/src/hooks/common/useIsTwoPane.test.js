import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useIsTwoPane } from './useIsTwoPane.js';

const PHONE = { width: 932, height: 430 };
const TABLET = { width: 1180, height: 820 };

test.each([
  [true, 'a tablet', TABLET, TABLET],
  [true, 'a tablet whose keyboard shortens the window', TABLET, { ...TABLET, height: 350 }],
  [false, 'a narrow window on a tablet', TABLET, { ...TABLET, width: 590 }],
  [false, 'a phone in landscape', PHONE, PHONE],
])('useIsTwoPane is %s for %s', (expected, _, screen, window) => {
  Dimensions.set({ screen, window });

  expect(renderHook(useIsTwoPane).result.current).toBe(expected);
});
