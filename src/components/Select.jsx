import {useState} from 'react';
import OptionsModal from './OptionsModal.jsx';
import PickerButton from './PickerButton.jsx';

const Select = ({options, value, onChange, ...props}) => {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <>
      <PickerButton text={chosen?.label} onPress={() => setOpen(true)} {...props} />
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
