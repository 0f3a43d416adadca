import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {Hint, Row, Text} from '../index.js';
import Avatar from './Avatar.jsx';

/** A person with their address. `children` are pills, and `accessory` is a control. */
const PersonRow = ({person, title = person.displayName, tone, large, accessory, children}) => (
  <Row role="group" aria-label={title} gap="md" style={styles.row}>
    <Avatar name={person.displayName} tone={tone} large={large} />
    <View style={layoutStyles.grow}>
      <Row wrap style={styles.name}>
        <Text variant={large ? 'heading' : 'strong'} style={layoutStyles.shrink}>
          {title}
        </Text>
        {children}
      </Row>
      <Hint>{person.email}</Hint>
    </View>
    {accessory}
  </Row>
);

const styles = StyleSheet.create({
  row: {minHeight: 72, padding: SPACE.md, paddingLeft: SPACE.lg},
  name: {rowGap: 2},
});

export default PersonRow;
