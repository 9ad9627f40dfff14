import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { handleSpaceKey } from './handleSpaceKey.js';

/**
 * An area that dims while pressed, for list rows, cards and bare text. Its default role is button.
 * Not Paper's TouchableRipple, whose tint would show as a square block over part of a row.
 */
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
    handleSpaceKey(event, { role, onPress: props.onPress });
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
