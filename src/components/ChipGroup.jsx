import Chip from './Chip.jsx';
import FieldFrame from './FieldFrame.jsx';
import Row from './Row.jsx';

/** One choice among a few `options: [{value, label, icon}]`. */
const ChipGroup = ({label, hideLabel, options, value, onChange, hint, error, disabled}) => (
  <FieldFrame label={hideLabel ? null : label} hint={hint} error={error}>
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          icon={option.icon}
          disabled={disabled}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  </FieldFrame>
);

export default ChipGroup;
