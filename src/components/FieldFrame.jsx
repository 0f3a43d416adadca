import Stack from './Stack.jsx';
import Text from './Text.jsx';

/** The label above a control, and its error or hint below. */
const FieldFrame = ({label, hint, error, children}) => (
  <Stack gap="xs">
    {label ? <Text variant="label">{label}</Text> : null}
    {children}
    {error || hint ? (
      <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'danger' : 'muted'}>
        {error || hint}
      </Text>
    ) : null}
  </Stack>
);

export default FieldFrame;
