import Text from './Text.jsx';

/** Small grey words that explain what stands beside them. */
const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

export default Hint;
