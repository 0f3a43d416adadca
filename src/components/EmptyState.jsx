import {StyleSheet} from 'react-native';
import {SPACE} from '../css/theme.js';
import Button from './Button.jsx';
import IconDisc from './IconDisc.jsx';
import Stack from './Stack.jsx';
import Subheading from './Subheading.jsx';
import Text from './Text.jsx';

/** Nothing to show yet, and the one `action: {label, icon, onPress}` that changes that. */
const EmptyState = ({icon, tone, title, message, action}) => (
  <Stack centred style={styles.empty}>
    <IconDisc name={icon} tone={tone} size={80} />
    <Subheading variant="heading" align="center">
      {title}
    </Subheading>
    {message ? (
      <Text tone="muted" align="center">
        {message}
      </Text>
    ) : null}
    {action ? (
      <Button
        title={action.label}
        icon={action.icon}
        busy={action.busy}
        onPress={action.onPress}
        style={styles.action}
      />
    ) : null}
  </Stack>
);

const styles = StyleSheet.create({
  empty: {flexGrow: 1, padding: SPACE.xl},
  action: {paddingHorizontal: SPACE.xl},
});

export default EmptyState;
