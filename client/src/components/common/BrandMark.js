import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../hooks/common/useColors.js';

const HANDLE_PATH = 'M414 400v-52a98 98 0 0 1 196 0v52';
const BAG_PATH =
  'M344 372h336a44 44 0 0 1 44 40l28 304a68 68 0 0 1-68 74H340a68 68 0 0 1-68-74l28-304a44 44 0 0 1 44-40z';
const CHECK_PATH = 'M412 590l72 72 132-148';

/** The decorative mint bag of the app's icon. */
export function BrandMark({ size }) {
  const colors = useColors();
  const lineProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="222 220 580 580">
        <Path d={HANDLE_PATH} stroke={colors.heroPrimaryFill} strokeWidth={42} {...lineProps} />
        <Path d={BAG_PATH} fill={colors.heroPrimaryFill} />
        <Path d={CHECK_PATH} stroke={colors.heroEnd} strokeWidth={54} {...lineProps} />
      </Svg>
    </View>
  );
}
