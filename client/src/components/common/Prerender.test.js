import { render, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { Prerender } from './Prerender.js';

const DELAY_MS = 100;

function Child({ onRender, onEffect }) {
  onRender();
  useEffect(() => onEffect?.(), [onEffect]);
  return <Text>Child</Text>;
}

function createElement(childProps, isEnabled) {
  return (
    <Prerender delayMs={DELAY_MS} isEnabled={isEnabled}>
      <Child {...childProps} />
    </Prerender>
  );
}

test('the children render without being mounted', async () => {
  const childProps = { onRender: jest.fn(), onEffect: jest.fn() };
  render(createElement(childProps));

  await waitFor(() => expect(childProps.onRender).toHaveBeenCalled());
  await jest.advanceTimersByTimeAsync(DELAY_MS);

  expect(screen.queryByText('Child')).toBeNull();
  expect(childProps.onEffect).not.toHaveBeenCalled();
});

test('the children do not render again when their parent does', async () => {
  const onFirstRender = jest.fn();
  render(createElement({ onRender: onFirstRender }));
  await waitFor(() => expect(onFirstRender).toHaveBeenCalled());
  await jest.advanceTimersByTimeAsync(DELAY_MS);
  const onRender = jest.fn();

  screen.rerender(createElement({ onRender }));
  await jest.advanceTimersByTimeAsync(2 * DELAY_MS);

  expect(onRender).not.toHaveBeenCalled();
});

test('the children do not render while isEnabled is false', async () => {
  const onRender = jest.fn();
  render(createElement({ onRender }, false));

  await jest.advanceTimersByTimeAsync(2 * DELAY_MS);

  expect(onRender).not.toHaveBeenCalled();
});
