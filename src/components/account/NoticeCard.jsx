import {layoutStyles} from '../../css/layoutStyles.js';
import {Card, Hint, IconDisc, Row, Subheading} from '../index.js';

/** A step that the account still lacks. `children` are its buttons. */
const NoticeCard = ({icon, tone, title, message, children}) => (
  <Card>
    <Row gap="md">
      <IconDisc name={icon} tone={tone} />
      <Subheading style={layoutStyles.grow}>{title}</Subheading>
    </Row>
    <Hint>{message}</Hint>
    <Row equal>{children}</Row>
  </Card>
);

export default NoticeCard;
