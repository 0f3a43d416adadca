import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {RADIUS, SPACE} from '../css/theme.js';
import Touchable from './Touchable.jsx';

/** `flush` drops the padding, for a card that holds list rows or a table. */
const Card = ({flush, style, ...props}) => {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return <Surface style={[styles.card, flush ? styles.flush : styles.padded, style]} {...props} />;
};

const useStyles = makeStyles(({colors, shadow}) => ({
  card: {backgroundColor: colors.card, borderRadius: RADIUS.card, ...shadow},
  padded: {padding: SPACE.lg, gap: SPACE.sm},
  flush: {overflow: 'hidden'},
}));

export default Card;
