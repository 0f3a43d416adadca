import Text from './Text.jsx';

/** A heading below the screen's own title. */
const Subheading = (props) => <Text role="heading" aria-level={2} variant="strong" {...props} />;

export default Subheading;
