import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {RADIUS} from '../css/theme.js';

/** `progress` runs from 0 to 1. */
const ProgressBar = ({progress, label}) => {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, progress));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.done, {width: `${percent}%`}]} />
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  track: {alignSelf: 'stretch', borderRadius: RADIUS.pill, backgroundColor: colors.border},
  done: {height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));

export default ProgressBar;
