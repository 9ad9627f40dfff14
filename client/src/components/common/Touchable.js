import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role by default, and visible press feedback. */
export function Touchable({ role = 'button', onKeyDown, style, ...props }) {
  function handleKeyDown(event) {
    // On a computer, react-native-web presses only buttons with the space bar.
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      props.onPress();
    }
    onKeyDown?.(event);
  }

  return (
    <Pressable
      role={role}
      onKeyDown={handleKeyDown}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
