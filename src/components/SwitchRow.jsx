import {View} from 'react-native';
import {makeStyles} from '../context/ThemeContext.jsx';
import {RADIUS} from '../css/theme.js';
import ListRow from './ListRow.jsx';

/** The whole row is the switch, so that a gloved thumb cannot miss it. */
const SwitchRow = ({value, onChange, ...props}) => {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      chevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
      {...props}
    />
  );
};

const useStyles = makeStyles(({colors, tones}) => ({
  track: {width: 50, padding: 3, borderRadius: RADIUS.pill, backgroundColor: tones.muted.solid},
  on: {alignItems: 'flex-end', backgroundColor: colors.primary},
  thumb: {width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: colors.onHero},
}));

export default SwitchRow;
