import Ionicons from '@expo/vector-icons/Ionicons';
import { render, screen } from '@testing-library/react-native';
import { AppThemeProvider } from '../../launch/AppThemeProvider.js';
import { IconButton } from './IconButton.js';

test('the icon is an Ionicon, not one of Paper’s default font', () => {
  render(
    <AppThemeProvider>
      <IconButton icon="bulb-outline" label="Reactivate" onPress={() => {}} />
    </AppThemeProvider>,
  );

  expect(screen.UNSAFE_getByType(Ionicons).props.name).toBe('bulb-outline');
});
