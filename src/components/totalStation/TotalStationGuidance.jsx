import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStakeGuidance} from '../../hooks/totalStation/useStakeGuidance.js';
import {formatDms, formatMetres, formatSize} from '../../utils/format.js';
import {Figure, IconButton, Row, Stack} from '../index.js';
import LiveFigures from '../stakeout/LiveFigures.jsx';

/** The angle to turn to `target`, and large, for calling out, how far the pole must go. */
const TotalStationGuidance = ({target, details, height}) => {
  const {t} = useTranslation();
  const {pointing, turnDeg, outM, rightM, ready, busy, read, turn, cancel} =
    useStakeGuidance(target);
  const angle =
    turnDeg == null
      ? {label: t('ts.turnToHz'), value: formatDms(pointing?.hzDeg)}
      : {
          label: turnDeg < 0 ? t('ts.turnLeft') : t('ts.turnRight'),
          value: formatDms(Math.abs(turnDeg)),
        };
  const along =
    outM == null
      ? {label: t('coordinate.distance'), value: formatMetres(pointing?.levelM)}
      : {label: outM < 0 ? t('ts.goIn') : t('ts.goOut'), value: formatSize(outM)};
  const across = {
    label: rightM < 0 ? t('ts.goLeft') : t('ts.goRight'),
    value: formatSize(rightM),
  };
  return (
    <Stack gap="none">
      <Row gap="xs">
        <Figure variant="strong" style={styles.angle} {...angle} />
        {details.map((figure, i) => (
          <Figure key={i} variant="label" style={styles.length} {...figure} />
        ))}
        {turn ? (
          <IconButton
            variant="filled"
            icon="refresh"
            label={t('ts.turnToTarget')}
            disabled={!ready || busy}
            onPress={turn}
          />
        ) : null}
        <IconButton
          variant="filled"
          tone="brand"
          icon={busy ? 'stop' : 'eye'}
          label={busy ? t('ts.stop') : t('ts.read')}
          disabled={!ready}
          onPress={busy ? cancel : read}
        />
      </Row>
      <LiveFigures figures={[along, across, height]} />
    </Stack>
  );
};

const styles = StyleSheet.create({angle: {flex: 3}, length: {flex: 2}});

export default TotalStationGuidance;
