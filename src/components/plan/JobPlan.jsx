import {StyleSheet, View} from 'react-native';
import {useSize} from '../../hooks/useSize.js';
import SizedPlan from './SizedPlan.jsx';

/**
 * The open job's points, drawings, reference data and live position. It fills its parent.
 *   overlays  `{type: 'path', points, tone, dashed, closed}`, `{type: 'marker', at, label, tone}`
 *             or `{type: 'guide', to}`, a line from the live position. Memoise a long list.
 *   focus     a `{n, e}`, or a list of them, to bring into view
 *   follow    keeps the live position in view, along with the focus or the guide's target
 *   onPick    takes what was tapped. Without it, a tap inspects.
 */
const JobPlan = (props) => {
  const [size, handleLayout] = useSize();
  return (
    <View style={styles.plan} onLayout={handleLayout}>
      {size ? <SizedPlan size={size} {...props} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  plan: {flex: 1, overflow: 'hidden'},
});

export default JobPlan;
