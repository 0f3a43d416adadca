import {View} from 'react-native';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';

/** Children one under another. `grow` takes the room that is left in the parent. */
const Stack = ({gap = 'md', grow, centred, style, ...props}) => (
  <View
    style={[{gap: SPACE[gap]}, grow && layoutStyles.grow, centred && layoutStyles.centred, style]}
    {...props}
  />
);

export default Stack;
