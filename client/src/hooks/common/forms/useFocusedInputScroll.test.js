import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { useFocusedInputScroll } from './useFocusedInputScroll.js';

/** Resizes a scroll view whose focused input has `top` and `height`, and returns the scroll offsets. */
function resizeViewport({ top, height }, viewportHeights) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (content, onSuccess) => onSuccess(0, top, 300, height),
  });
  const { scrollRef, handleLayout } = renderHook(useFocusedInputScroll).result.current;
  const offsets = [];
  scrollRef.current = { scrollTo: ({ y }) => offsets.push(y) };
  viewportHeights.forEach((viewportHeight) =>
    handleLayout({ nativeEvent: { layout: { height: viewportHeight } } }),
  );
  return offsets;
}

test('an input that the keyboard would cover is scrolled above it', () => {
  expect(resizeViewport({ top: 500, height: 20 }, [600, 300])).toEqual([252]);
});

test('an input that stays visible is not scrolled', () => {
  expect(resizeViewport({ top: 100, height: 20 }, [600, 300])).toEqual([]);
});

test('an input taller than the viewport keeps its top visible', () => {
  expect(resizeViewport({ top: 100, height: 400 }, [600, 300])).toEqual([68]);
});

test('closing the keyboard does not scroll', () => {
  expect(resizeViewport({ top: 900, height: 20 }, [300, 600])).toEqual([]);
});
