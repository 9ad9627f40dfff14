import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a button role by default, and visible press feedback. */
export function Touchable({ role = 'button', onKeyDown, onLongPress, style, ...props }) {
  const isLongPressed = useRef(false);

  function handleLongPress() {
    isLongPressed.current = true;
    onLongPress();
  }

  function handleTouchEnd(event) {
    // A browser would otherwise click whatever the long press has opened under the finger.
    if (isLongPressed.current) {
      event.preventDefault();
    }
  }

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
      onLongPress={onLongPress && handleLongPress}
      onTouchStart={() => {
        isLongPressed.current = false;
      }}
      onTouchEnd={handleTouchEnd}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
