import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';

const asColumn = (child) => (child ? <View style={layoutStyles.grow}>{child}</View> : null);

/** Children side by side. `equal` gives each the same width, and `wrap` lets them flow on. */
const Row = ({gap = 'sm', equal, wrap, spread, style, children, ...props}) => (
  <View
    style={[
      styles.row,
      {gap: SPACE[gap]},
      equal && styles.equal,
      wrap && styles.wrap,
      spread && styles.spread,
      style,
    ]}
    {...props}>
    {equal ? Children.map(children, asColumn) : children}
  </View>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  equal: {alignItems: 'flex-start'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});

export default Row;
