import {useState} from 'react';
import OptionsModal from './OptionsModal.jsx';
import PickerButton from './PickerButton.jsx';

/** Shows the chosen one of `options` on its `opener`, which opens them all when pressed. */
const Select = ({options, value, onChange, opener: Opener = PickerButton, ...props}) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <Opener text={chosen?.label} onPress={() => setOpen(true)} {...props} />
      {open ? (
        <OptionsModal
          title={props.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
};

export default Select;
