import {StyleSheet} from 'react-native';
import {SPACE} from '../css/theme.js';
import Stack from './Stack.jsx';

/** The padded strip above a list that holds its search box, filters and banners. */
const Toolbar = ({children}) => (
  <Stack gap="sm" style={styles.toolbar}>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
});

export default Toolbar;
