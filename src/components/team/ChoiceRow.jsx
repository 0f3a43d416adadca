import {useState} from 'react';
import {ListRow, OptionsModal} from '../index.js';

/** A settings row that shows the chosen one of `options`, and opens them when pressed. */
const ChoiceRow = ({icon, title, options, value, onChange}) => {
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

export default ChoiceRow;
