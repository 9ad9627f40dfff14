import { useTheme } from 'react-native-paper';

/** Returns the colour tokens of the active theme. */
export function useColors() {
  return useTheme().colors;
}
