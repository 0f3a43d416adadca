import {View} from 'react-native';
import Svg, {Polyline} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';
import {inkColour} from '../../css/planInks.js';
import {SYMBOLS} from '../../survey/plan/symbols.js';

const SHAPES = {
  line: {weight: 2.5, paths: [[-8, 5, -2, -4, 3, 3, 8, -5]]},
  area: {weight: 2.5, paths: [[-7, 6, -7, -6, 1, -6, 1, -1, 7, -1, 7, 6, -7, 6]]},
};

/** How a code looks on the plan. */
const CodeSwatch = ({entry: {type, symbol, colour}, size = 24}) => {
  const stroke = inkColour(colour, useTheme());
  const {weight, paths} = SHAPES[type] ?? SYMBOLS[symbol] ?? SYMBOLS.dot;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        {paths.map((path) => (
          <Polyline
            key={path.join()}
            points={path.join(' ')}
            fill="none"
            stroke={stroke}
            strokeWidth={weight}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
    </View>
  );
};

export default CodeSwatch;
