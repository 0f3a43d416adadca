import {layoutStyles} from '../css/layoutStyles.js';
import Row from './Row.jsx';
import Stack from './Stack.jsx';
import Subheading from './Subheading.jsx';

const Section = ({title, action, children}) => (
  <Stack gap="sm">
    <Row spread>
      <Subheading style={layoutStyles.shrink}>{title}</Subheading>
      {action}
    </Row>
    {children}
  </Stack>
);

export default Section;
