import {View} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

const FEET = [
  [32, 13],
  [52, 47.6],
  [12, 47.6],
];

/** A tribrach from above: three foot screws around the bubble. */
const Logo = ({size, color}) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Path d={`M${FEET.join('L')}Z`} fill="none" stroke={color} strokeWidth={4} />
      {FEET.map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={7} fill={color} />
      ))}
      <Circle cx={32} cy={36} r={4.5} fill={color} />
    </Svg>
  </View>
);

export default Logo;
