import {StyleSheet, View} from 'react-native';
import {darkTheme} from '../../css/theme.js';
import Sliding from './Sliding.jsx';

/** The platform's satellite map, stretched along true east and north to lie under the plan. */
const Imagery = ({basemap, placing, camera}) => {
  const {headingDeg, scaleX, scaleY} = placing;
  const transform = [
    {rotate: `${-headingDeg.toFixed(4)}deg`},
    {scaleX},
    {scaleY},
    {rotate: `${headingDeg.toFixed(4)}deg`},
  ];
  return (
    <Sliding drawnFor={camera.settled} moving={camera.moving}>
      <View aria-hidden testID="imagery" style={[StyleSheet.absoluteFill, {transform}]}>
        <basemap.Map {...placing} />
        <View style={[StyleSheet.absoluteFill, styles.shade]} />
      </View>
    </Sliding>
  );
};

const styles = StyleSheet.create({
  // Lines would be lost on bright roofs and bare ground.
  shade: {backgroundColor: darkTheme.colors.page, opacity: 0.35},
});

export default Imagery;
