import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {heightOf} from '../../utils/describePoint.js';
import {formatMetres} from '../../utils/format.js';
import {Figure, Row} from '../index.js';

const LiveCoordinates = () => {
  const {t} = useTranslation();
  const position = useLivePosition();
  const height = heightOf(t, position);
  return (
    <Row>
      <Figure label={t('coordinate.n')} value={formatMetres(position?.n)} style={styles.long} />
      <Figure label={t('coordinate.e')} value={formatMetres(position?.e)} style={styles.long} />
      <Figure label={height.label} value={height.value} style={styles.short} />
    </Row>
  );
};

const styles = StyleSheet.create({long: {flex: 4}, short: {flex: 3}});

export default LiveCoordinates;
