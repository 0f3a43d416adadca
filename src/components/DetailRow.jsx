import {StyleSheet} from 'react-native';
import {DASH} from '../utils/format.js';
import Hint from './Hint.jsx';
import Row from './Row.jsx';
import Text from './Text.jsx';

/** A label and its value on one line, or on two where they do not fit. */
const DetailRow = ({label, value, tone}) => (
  <Row wrap role="group" aria-label={label} style={styles.row}>
    <Hint>{label}</Hint>
    <Text variant="strong" tone={tone} align="right" style={styles.value}>
      {value ?? DASH}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  row: {rowGap: 0},
  value: {flexGrow: 1, flexShrink: 1},
});

export default DetailRow;
