import {useState} from 'react';
import ListRow from './ListRow.jsx';
import OptionsModal from './OptionsModal.jsx';

/** A row that shows the chosen one of `options`, and opens them when pressed. */
const SelectRow = ({icon, title, options, value, onChange}) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={chosen?.label} onPress={() => setOpen(true)} />
      {open ? (
        <OptionsModal
          title={title}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
};

export default SelectRow;
