import {StyleSheet} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {Card, IconDisc, Text} from '../index.js';

const TaskTile = ({icon, tone, title, onPress}) => (
  <Card aria-label={title} style={styles.tile} onPress={onPress}>
    <IconDisc name={icon} tone={tone} size={44} />
    <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
      {title}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
  },
});

export default TaskTile;
