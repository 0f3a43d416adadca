import {useFormField} from '../../hooks/useFormField.js';
import {parseTypedAngle} from '../../survey/typed.js';
import {formatDms} from '../../utils/format.js';
import TextField from './TextField.jsx';

/** It echoes what it understood, since `123.4530` is decimal degrees here and not on every device. */
const AngleField = (props) => {
  const degrees = parseTypedAngle(useFormField(props.name).value);
  return (
    <TextField
      keyboardType="phone-pad"
      placeholder="123 45 30"
      hint={degrees == null ? null : `= ${formatDms(degrees, 1)}`}
      {...props}
    />
  );
};

export default AngleField;
