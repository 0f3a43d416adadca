import {layoutStyles} from '../../css/layoutStyles.js';
import {Figure} from '../index.js';

const variantFor = (text) => {
  if (text?.length > 10) return 'label';
  return text?.length > 7 ? 'heading' : 'title';
};

/** A figure that shares a row evenly with others, as large as its digits allow. */
const LiveFigure = (props) => (
  <Figure variant={variantFor(props.value)} style={layoutStyles.grow} {...props} />
);

export default LiveFigure;
