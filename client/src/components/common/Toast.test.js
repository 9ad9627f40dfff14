import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { showToast, TOAST_DURATION_MS } from '../../store/useToastStore.js';
import { AppThemeProvider } from '../launch/AppThemeProvider.js';
import { Toast } from './Toast.js';

function renderToast() {
  render(
    <SafeAreaProvider>
      <AppThemeProvider>
        <Toast />
      </AppThemeProvider>
    </SafeAreaProvider>,
  );
}

test('the action hides its toast', () => {
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress: () => {} } });
  renderToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast that the action shows stays visible', () => {
  const onPress = () => showToast({ message: 'Restored' });
  showToast({ message: 'Deleted', action: { label: 'Undo', onPress } });
  renderToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(screen.getByText('Restored')).toBeOnTheScreen();
});

test('the duration counts from showToast, not from mounting', () => {
  showToast({ message: 'Deleted' });
  jest.advanceTimersByTime(TOAST_DURATION_MS - 1);
  renderToast();

  act(() => jest.advanceTimersByTime(1));

  expect(screen.queryByText('Deleted')).toBeNull();
});
