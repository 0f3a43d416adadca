import {useState} from 'react';
import {PickerButton} from '../index.js';
import PointPickerModal from './PointPickerModal.jsx';

const PointPicker = ({value, onChange, filter, ...props}) => {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerButton text={value?.name} onPress={() => setOpen(true)} {...props} />
      {open ? (
        <PointPickerModal
          title={props.label}
          filter={filter}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      ) : null}
    </>
  );
};

export default PointPicker;
