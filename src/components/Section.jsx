import {layoutStyles} from '../css/layoutStyles.js';
import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Text from './Text.jsx';

const Section = ({title, action, children}) => (
  <Stack gap="sm">
    <Row spread>
      <Text role="heading" aria-level={2} variant="strong" style={layoutStyles.shrink}>
        {title}
      </Text>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
