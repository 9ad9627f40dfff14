/** Handles a key event of a control: react-native-web presses only a button with the space bar. */
export function handleSpaceKey(event, { role, onPress }) {
  if (event.key === ' ' && role !== 'button') {
    event.preventDefault();
    onPress();
  }
}
