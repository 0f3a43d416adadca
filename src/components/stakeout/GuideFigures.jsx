import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';
import {useActiveInstrument} from '../../hooks/useLivePosition.js';
import {moveOf} from '../../survey/stakeout/guide.js';
import {heightFigure} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';
import {Row, Stack} from '../index.js';
import TotalStationGuidance from '../totalStation/TotalStationGuidance.jsx';
import GuideDial from './GuideDial.jsx';
import LiveFigure from './LiveFigure.jsx';

const BY_NORTH = {ahead: 'dN', right: 'dE'};

const moveFigure = (t, reading, axis) => {
  if (reading?.facingRad == null) {
    return {
      label: t(`coordinate.${BY_NORTH[axis]}`),
      value: formatMetres(reading?.[BY_NORTH[axis]]),
    };
  }
  const {word, metres} = moveOf(reading, axis);
  return {label: t(`guidance.move.${word}`), value: formatMetres(metres)};
};

/** The live figures. `target` is what a total station aims at before its first reading. */
const GuideFigures = ({guide, target}) => {
  const {t} = useTranslation();
  const reading = useStore(guide, (state) => state.reading);
  const usesTotalStation = useActiveInstrument() === 'ts';
  const height = <LiveFigure {...heightFigure(t, reading?.dH)} />;
  const moves = Object.keys(BY_NORTH).map((axis) => (
    <LiveFigure key={axis} {...moveFigure(t, reading, axis)} />
  ));

  if (usesTotalStation) {
    return (
      <Stack gap="none">
        <TotalStationGuidance target={reading?.target ?? target} />
        <Row style={styles.line}>
          {moves}
          {height}
        </Row>
      </Stack>
    );
  }
  return (
    <Row gap="md">
      <GuideDial reading={reading} />
      <Stack grow gap="none">
        <Row style={styles.line}>{moves}</Row>
        <Row style={styles.line}>
          <LiveFigure
            label={t('coordinate.distance')}
            value={formatMetres(reading?.distance)}
            tone={reading?.withinTol ? 'brand' : undefined}
          />
          {height}
        </Row>
      </Stack>
    </Row>
  );
};

// The sheet keeps its height when a figure changes size.
const styles = StyleSheet.create({line: {minHeight: 46, alignItems: 'flex-start'}});

export default GuideFigures;
