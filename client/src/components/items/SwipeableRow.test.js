import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { swipeRow } from '../../../test/swipeRow.js';
import { i18n } from '../../locales/i18n.js';
import { AppThemeProvider } from '../launch/AppThemeProvider.js';
import { SwipeableRow } from './SwipeableRow.js';

/** Keys the rows by index, as FlashList's recycling does. */
function Rows({ itemIds }) {
  return (
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <AppThemeProvider>
          {itemIds.map((itemId, index) => (
            <SwipeableRow key={index} itemId={itemId}>
              {(isSwiped) => <Text>{`${itemId} ${isSwiped ? 'open' : 'closed'}`}</Text>}
            </SwipeableRow>
          ))}
        </AppThemeProvider>
      </I18nextProvider>
    </GestureHandlerRootView>
  );
}

test('swiping a row closes the row that was open', async () => {
  render(<Rows itemIds={['milk', 'eggs']} />);
  await swipeRow('milk');

  await swipeRow('eggs');

  expect(screen.getByText('milk closed')).toBeOnTheScreen();
});

test('a swiped row is closed after it has been recycled and scrolled back', async () => {
  render(<Rows itemIds={['milk']} />);
  await swipeRow('milk');

  screen.rerender(<Rows itemIds={['eggs']} />);
  screen.rerender(<Rows itemIds={['milk']} />);

  expect(screen.getByText('milk closed')).toBeOnTheScreen();
});

test('a short swipe closes again', async () => {
  render(<Rows itemIds={['milk']} />);

  await swipeRow('milk', { distance: 40 });

  expect(await screen.findByText('milk closed')).toBeOnTheScreen();
});

test('a press on an open row closes it', async () => {
  render(<Rows itemIds={['milk']} />);
  await swipeRow('milk');

  fireEvent.press(screen.getByTestId('swipe-cover'));

  expect(await screen.findByText('milk closed')).toBeOnTheScreen();
});
