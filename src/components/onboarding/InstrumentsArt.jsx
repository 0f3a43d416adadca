import {Circle, G, Path, Rect} from 'react-native-svg';
import Scene, {useInks} from './Scene.jsx';

const Satellite = ({transform}) => {
  const {line, blue} = useInks();
  return (
    <G transform={transform}>
      <Path d="M-22 -4h13v8h-13zM9 -4h13v8h-13z" fill={blue} />
      <Rect x={-6} y={-7} width={12} height={14} rx={3} fill={line} />
      <Path d="M-6 14q6 5 12 0M-11 20q11 9 22 0" stroke={blue} strokeWidth={2} />
    </G>
  );
};

const Rover = () => {
  const {line, paper, green} = useInks();
  return (
    <G stroke={line} strokeWidth={3}>
      <Path d="M82 100V204" strokeWidth={4} />
      <Path d="M63 92a19 15 0 0 1 38 0z" fill={paper} />
      <Path d="M63 92h38l-7 11h-24z" fill={green} />
      <Path d="M82 144H72" />
      <Rect x={54} y={129} width={18} height={30} rx={4} fill={paper} />
      <Circle cx={63} cy={144} r={3.5} fill={green} stroke="none" />
    </G>
  );
};

const TotalStation = () => {
  const {line, paper, amber} = useInks();
  return (
    <G stroke={line} strokeWidth={3}>
      <Path d="M160 144l-20 58M166 144v64M172 144l20 56" strokeWidth={4} />
      <Path d="M157 106v-8h18v8" />
      <Rect x={152} y={106} width={28} height={31} rx={5} fill={amber} />
      <Circle cx={166} cy={119} r={6.5} fill={paper} />
      <Path d="M153 143h26" strokeWidth={5} />
    </G>
  );
};

const InstrumentsArt = () => {
  const {green} = useInks();
  return (
    <Scene>
      <Path d="M0 168q50-34 112-10t128-16V240H0z" fill={green} opacity={0.25} />
      <Path d="M0 196q70-20 130-8t110-6V240H0z" fill={green} opacity={0.6} />
      <Satellite transform="translate(70 40) rotate(-14) scale(0.85)" />
      <Satellite transform="translate(144 42) rotate(42)" />
      <Rover />
      <TotalStation />
    </Scene>
  );
};

export default InstrumentsArt;
