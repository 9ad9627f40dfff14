import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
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

function swipeRow(index) {
  act(() =>
    screen.UNSAFE_getAllByType(ReanimatedSwipeable)[index].props.onSwipeableOpenStartDrag(),
  );
}

test('swiping a row closes the row that was open', () => {
  render(<Rows itemIds={['milk', 'eggs']} />);
  swipeRow(0);

  swipeRow(1);

  expect(screen.getByText('milk closed')).toBeOnTheScreen();
});

test('a swiped row is closed after it has been recycled and scrolled back', () => {
  render(<Rows itemIds={['milk']} />);
  swipeRow(0);

  screen.rerender(<Rows itemIds={['eggs']} />);
  screen.rerender(<Rows itemIds={['milk']} />);

  expect(screen.getByText('milk closed')).toBeOnTheScreen();
});
