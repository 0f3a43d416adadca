const Toggle = ({label, value, onChange}) => (
  <label>
    <input type="checkbox" checked={value} onChange={({target}) => onChange(target.checked)} />
    {label}
  </label>
);

export default Toggle;
