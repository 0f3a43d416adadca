import {Circle, Path} from 'react-native-svg';
import Scene, {useInks} from './Scene.jsx';

const GRID = [40, 80, 120, 160, 200].map((at) => `M${at} 0V240M0 ${at}H240`).join('');

const ROAD = 'M-10 176C70 150 130 236 250 176';

const CORNERS = [
  [44, 76],
  [96, 48],
  [116, 92],
  [60, 122],
];

const FieldArt = () => {
  const {line, paper, green, amber, blue, grey} = useInks();
  return (
    <Scene>
      <Path d={GRID} stroke={green} opacity={0.25} />
      <Path d={ROAD} stroke={paper} strokeWidth={28} />
      <Path d={ROAD} stroke={grey} strokeWidth={2} strokeDasharray="10 8" />
      <Path
        d={`M${CORNERS.join('L')}Z`}
        fill={green}
        fillOpacity={0.3}
        stroke={line}
        strokeWidth={3}
      />
      {CORNERS.map(([cx, cy]) => (
        <Circle key={cx} cx={cx} cy={cy} r={5.5} fill={paper} stroke={line} strokeWidth={3} />
      ))}
      <Circle cx={176} cy={84} r={30} fill={amber} opacity={0.25} />
      <Circle cx={176} cy={84} r={16} fill={paper} stroke={line} strokeWidth={3} />
      <Path d="M176 61v12M176 95v12M153 84h12M187 84h12" stroke={line} strokeWidth={3} />
      <Circle cx={176} cy={84} r={5} fill={amber} />
      <Path d="M140 132l22-30" stroke={blue} strokeWidth={3} strokeDasharray="1 7" />
      <Circle cx={124} cy={154} r={20} fill={blue} stroke={paper} strokeWidth={4} />
      <Path d="M131 144l-3 21-6-8-9-3z" fill={paper} />
    </Scene>
  );
};

export default FieldArt;
