import {spokenAmount} from '../survey/stakeout/cues.js';
import {cutOrFill} from '../survey/stakeout/stakes.js';
import {formatSize} from './format.js';

/** `L 3.500`, `R 3.500`, or `0.000` on the line. */
export const formatOffset = (t, offset) => {
  const metres = formatSize(offset);
  if (offset == null) return metres;
  const side = offset < 0 ? 'left' : 'right';
  return t(`road.side.${Number(metres) ? side : 'centre'}`, {metres});
};

const HEIGHT_TONES = {cut: 'danger', fill: 'info', grade: 'success'};

/** The `{label, value, tone}` of a cut or fill. */
export const heightFigure = (t, dH) => {
  const kind = cutOrFill(dH);
  return {
    label: t(`stake.${kind ?? 'cutOrFill'}`),
    value: formatSize(dH),
    tone: HEIGHT_TONES[kind],
  };
};

/** `Cut 0.120`, `Fill 0.045`, `On grade`, or null with no elevation. */
export const describeHeight = (t, dH) => {
  const kind = cutOrFill(dH);
  return kind && (kind === 'grade' ? t('stake.grade') : `${t(`stake.${kind}`)} ${formatSize(dH)}`);
};

/** How far past an end of the road a located position is, or null if it is beside it. */
export const describeBeyond = (t, road, place) =>
  place?.beyond
    ? t(`road.beyond.${place.beyond}`, {
        metres: formatSize(place.station.minus(road[place.beyond])),
      })
    : null;

const spoken = (t, {word, unit, count}) =>
  t(`guidance.say.${word}`, {amount: t(`guidance.${unit}`, {count})});

/** The sentence for the `say` of a cue. */
export const spokenCue = (t, say) =>
  say === 'arrived' ? t('guidance.say.arrived') : say.map((move) => spoken(t, move)).join(', ');

export const spokenHeight = (t, dH) =>
  dH == null ? null : spoken(t, {word: cutOrFill(dH), ...spokenAmount(Math.abs(dH))});
