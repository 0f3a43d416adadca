import {layoutStyles} from '../../css/layoutStyles.js';
import {Card, IconDisc, Row, Text} from '../index.js';

/** A step that the account still lacks. `children` are its buttons. */
const NoticeCard = ({icon, tone, title, message, children}) => (
  <Card>
    <Row gap="md">
      <IconDisc name={icon} tone={tone} />
      <Text role="heading" aria-level={2} variant="strong" style={layoutStyles.grow}>
        {title}
      </Text>
    </Row>
    <Text variant="small" tone="muted">
      {message}
    </Text>
    <Row equal>{children}</Row>
  </Card>
);

export default NoticeCard;
