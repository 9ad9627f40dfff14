import { useWindowDimensions } from 'react-native';
import { SIZES } from '../../constants/theme.js';

export function useIsTwoPane() {
  return useWindowDimensions().width >= SIZES.twoPaneMinWidth;
}
