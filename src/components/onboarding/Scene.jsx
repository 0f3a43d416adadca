import Svg, {Circle, ClipPath, Defs, G} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext.jsx';

/** The colours that the onboarding pictures are drawn in. */
export const useInks = () => {
  const {colors, tones} = useTheme();
  return {
    line: colors.text,
    paper: colors.card,
    green: tones.brand.solid,
    amber: tones.warning.solid,
    blue: tones.info.solid,
    grey: tones.muted.solid,
  };
};

/** A round picture, 240 units across, that fills its parent. */
const Scene = ({children}) => (
  <Svg width="100%" height="100%" viewBox="0 0 240 240">
    <Defs>
      <ClipPath id="disc">
        <Circle cx={120} cy={120} r={120} />
      </ClipPath>
    </Defs>
    <Circle cx={120} cy={120} r={120} fill={useTheme().tones.brand.tint} />
    <G clipPath="url(#disc)" fill="none" strokeLinecap="round" strokeLinejoin="round">
      {children}
    </G>
  </Svg>
);

export default Scene;
