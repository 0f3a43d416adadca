import {useFormField} from '../../hooks/useFormField.js';
import Input from '../Input.jsx';

const TextField = ({name, ...props}) => {
  const {value, onChange, error} = useFormField(name);
  return <Input value={String(value ?? '')} onChangeText={onChange} error={error} {...props} />;
};

export default TextField;
