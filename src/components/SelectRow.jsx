import ListRow from './ListRow.jsx';
import Select from './Select.jsx';

const RowOpener = ({label, text, ...props}) => <ListRow title={label} subtitle={text} {...props} />;

/** A `Select` as a row of a card. */
const SelectRow = ({title, ...props}) => <Select opener={RowOpener} label={title} {...props} />;

export default SelectRow;
