import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {Figure, Row} from '../index.js';

const variantFor = (text) => {
  if (text?.length > 10) return 'label';
  return text?.length > 7 ? 'heading' : 'title';
};

/** Figures that share a row evenly, each as large as its digits allow. */
const LiveFigures = ({figures}) => (
  <Row style={styles.line}>
    {figures.map((figure, i) => (
      <Figure key={i} variant={variantFor(figure.value)} style={layoutStyles.grow} {...figure} />
    ))}
  </Row>
);

// The sheet keeps its height when a figure changes size.
const styles = StyleSheet.create({line: {minHeight: 46, alignItems: 'flex-start'}});

export default LiveFigures;
