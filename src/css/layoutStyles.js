import {StyleSheet} from 'react-native';
import {CONTENT_WIDTH, SPACE} from './theme.js';

const column = {width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center'};

export const layoutStyles = StyleSheet.create({
  fill: {flex: 1},
  grow: {flex: 1, minWidth: 0},
  shrink: {flexShrink: 1},
  centred: {alignItems: 'center', justifyContent: 'center'},
  column,
  page: {...column, padding: SPACE.lg, gap: SPACE.lg},
});
