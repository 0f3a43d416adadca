import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {Chip, Row} from '../index.js';

/** Start and Arc mark the next shot. End and Close act on the open line at once. */
const LineTools = ({coding: {line, armed, arm, finish}, leading}) => {
  const {t} = useTranslation();
  const tool = (name, props) => <Chip label={t(`lines.${name}`)} style={styles.tool} {...props} />;
  return (
    <Row gap="xs">
      {leading}
      {tool('start', {selected: armed.start, onPress: () => arm('start')})}
      {tool('arc', {selected: armed.arc, onPress: () => arm('arc')})}
      {tool('end', {role: 'button', disabled: !line, onPress: () => finish(line, false)})}
      {tool('close', {
        role: 'button',
        disabled: !(line?.points.length > 2),
        onPress: () => finish(line, true),
      })}
    </Row>
  );
};

const styles = StyleSheet.create({tool: {flexGrow: 1, paddingHorizontal: SPACE.xs}});

export default LineTools;
