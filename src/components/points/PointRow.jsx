import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {describePlace} from '../../utils/describePoint.js';
import {joinParts} from '../../utils/format.js';
import {Hint, Pill, Row, Text, Touchable} from '../index.js';
import SolutionPill from './SolutionPill.jsx';

const PointRow = ({point, marked, onPress}) => {
  const {t} = useTranslation();
  const kind = point.origin === 'reference' ? 'reference' : point.kind;
  return (
    <Touchable style={styles.row} onPress={onPress}>
      <Row gap="xs">
        <Text variant="strong" numberOfLines={2} style={layoutStyles.grow}>
          {joinParts(point.name, point.code)}
        </Text>
        {marked ? <Pill tone="warning" icon="warning" label={t('point.marked')} /> : null}
        {kind === 'topo' ? null : <Pill label={t(`point.kinds.${kind}`)} />}
        {point.solution ? <SolutionPill solution={point.solution} /> : null}
      </Row>
      <Hint>{describePlace(t, point)}</Hint>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md},
});

export default PointRow;
