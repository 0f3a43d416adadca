import {Circle, G, Path, Rect} from 'react-native-svg';
import Scene, {useInks} from './Scene.jsx';

const OfficeArt = () => {
  const {line, paper, green, amber, blue, grey} = useInks();
  return (
    <Scene>
      <G stroke={line} strokeWidth={3}>
        <Path d="M94 82a17 17 0 0 1-1-34 25 25 0 0 1 48-4 19 19 0 0 1 5 38z" fill={paper} />
        <Path d="M108 58l8 8 15-16" stroke={green} strokeWidth={5} />
        <Path d="M70 110q0-14 10-22M160 88q6 6 7 14" stroke={blue} strokeDasharray="1 7" />

        <Rect x={46} y={120} width={44} height={76} rx={8} fill={paper} />
        <Circle cx={68} cy={148} r={10} stroke={grey} strokeWidth={2} />
        <Circle cx={68} cy={148} r={4} fill={blue} stroke="none" />
        <Path d="M59 180h18" stroke={green} strokeWidth={9} />

        <Path d="M118 110h56l18 18v72h-74z" fill={paper} />
        <Path d="M174 110v18h18z" fill={amber} />
        <Path d="M129 124h30M129 134h20M129 189h52" stroke={grey} />
        <Path d="M131 176l8-26 30-5 10 27z" fill={green} fillOpacity={0.3} stroke={green} />
      </G>
    </Scene>
  );
};

export default OfficeArt;
