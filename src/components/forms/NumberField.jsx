import TextField from './TextField.jsx';

/** Android's `numeric` pad is the one with both a minus sign and a decimal mark. */
const NumberField = (props) => <TextField keyboardType="numeric" selectTextOnFocus {...props} />;

export default NumberField;
