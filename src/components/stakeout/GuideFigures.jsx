import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useActiveInstrument} from '../../hooks/instruments/useInstruments.js';
import {moveOf} from '../../survey/stakeout/guide.js';
import {formatOffset, heightFigure} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';
import {Row, Stack} from '../index.js';
import TotalStationGuidance from '../totalStation/TotalStationGuidance.jsx';
import GuideDial from './GuideDial.jsx';
import LiveFigures from './LiveFigures.jsx';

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

const distanceFigure = (t, reading) => ({
  label: t('coordinate.distance'),
  value: formatMetres(reading?.distance),
  tone: reading?.arrived ? 'brand' : undefined,
});

const pointFigures = (t, reading) => [
  moveFigure(t, reading, 'ahead'),
  moveFigure(t, reading, 'right'),
  distanceFigure(t, reading),
];

/** For someone who faces along a line, the whole way to it is to the left or right. */
const lineFigures = (t, reading) => {
  const place = reading?.target.onLine;
  const beyond = place?.beyond;
  const facesAlong = reading && reading.facingRad === reading.target.azimuthRad && !place.corner;
  return [
    {
      label: t(beyond ? `lineStake.beyond.${beyond}` : 'lineStake.along'),
      value: formatMetres(place?.station),
      tone: beyond ? 'warning' : undefined,
    },
    {label: t('coordinate.offset'), value: formatOffset(t, place?.offset)},
    facesAlong ? moveFigure(t, reading, 'right') : distanceFigure(t, reading),
  ];
};

/** The live figures. `target` is what a total station aims at before its first reading. */
const GuideFigures = ({kind, guide, target}) => {
  const {t} = useTranslation();
  const reading = useStore(guide, (state) => state.reading);
  const usesTotalStation = useActiveInstrument() === 'ts';
  const height = heightFigure(t, reading?.dH);
  const [first, second, third] = (kind === 'line' ? lineFigures : pointFigures)(t, reading);

  if (usesTotalStation) {
    return (
      <TotalStationGuidance
        target={reading?.target ?? target}
        details={[first, second]}
        height={height}
      />
    );
  }
  return (
    <Row gap="md">
      <GuideDial reading={reading} />
      <Stack grow gap="none">
        <LiveFigures figures={[first, second]} />
        <LiveFigures figures={[third, height]} />
      </Stack>
    </Row>
  );
};

export default GuideFigures;
