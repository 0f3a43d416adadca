import {useFormField} from '../../hooks/useFormField.js';

/** Binds any `value`/`onChange` control to a form: `<Field as={Select} name="crsId" … />`. */
const Field = ({as: Control, name, ...props}) => <Control {...useFormField(name)} {...props} />;

export default Field;
