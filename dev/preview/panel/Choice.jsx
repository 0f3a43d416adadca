/** `options` are `[value, text]` pairs. */
const Choice = ({label, options, value, onChange}) => (
  <div className="choice" role="group" aria-label={label}>
    {options.map(([option, text]) => (
      <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
        {text}
      </button>
    ))}
  </div>
);

export default Choice;
