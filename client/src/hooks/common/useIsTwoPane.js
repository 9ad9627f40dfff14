import { Dimensions, useWindowDimensions } from 'react-native';
import { SIZES } from '../../constants/theme.js';

/** False on a phone in landscape, which is wide enough but too short. */
export function useIsTwoPane() {
  const { width } = useWindowDimensions();
  // Not the window's height, which a browser reduces while the keyboard is open.
  const screen = Dimensions.get('screen');
  const landscapeHeight = Math.min(screen.width, screen.height);
  return width >= SIZES.twoPaneMinWidth && landscapeHeight >= SIZES.twoPaneMinHeight;
}
