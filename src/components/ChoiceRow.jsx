import Icon from './Icon.jsx';
import ListRow from './ListRow.jsx';

const ICONS = {
  radio: {on: 'checkmark-circle', off: 'ellipse-outline'},
  checkbox: {on: 'checkbox', off: 'square-outline'},
};

/** One row of a radio group or, with `role="checkbox"`, of a multiple choice. */
const ChoiceRow = ({role = 'radio', selected, ...props}) => (
  <ListRow
    role={role}
    aria-checked={selected}
    chevron={false}
    trailing={
      <Icon name={ICONS[role][selected ? 'on' : 'off']} tone={selected ? 'brand' : 'muted'} />
    }
    {...props}
  />
);

export default ChoiceRow;
