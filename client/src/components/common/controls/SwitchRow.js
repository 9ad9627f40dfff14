import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './Row.js';

/** The whole row is the switch, which enlarges the touch target. */
export function SwitchRow({ value, onValueChange, ...props }) {
  return (
    <Row
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
