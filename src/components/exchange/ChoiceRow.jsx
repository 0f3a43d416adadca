import {Icon, ListRow} from '../index.js';

/** One row of a radio group. */
const ChoiceRow = ({selected, ...props}) => (
  <ListRow
    role="radio"
    aria-checked={selected}
    chevron={false}
    trailing={
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        tone={selected ? 'brand' : 'muted'}
      />
    }
    {...props}
  />
);

export default ChoiceRow;
