import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../css/layoutStyles.js';
import {SPACE} from '../css/theme.js';

const asColumn = (child) => (child ? <View style={layoutStyles.grow}>{child}</View> : null);

/**
 * Children side by side. `equal` gives each the same width, `wrap` lets them flow on, and `top`
 * aligns their upper edges.
 */
const Row = ({gap = 'sm', equal, wrap, spread, top, style, children, ...props}) => (
  <View
    style={[
      styles.row,
      {gap: SPACE[gap]},
      (top || equal) && styles.top,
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
  top: {alignItems: 'flex-start'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
});

export default Row;
