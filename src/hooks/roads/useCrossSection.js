import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {nearestPeg} from '../../survey/roads/pegs.js';
import {
  placeInSection,
  sectionRows,
  sectionsByStation,
  sectionTags,
  stationKey,
} from '../../survey/roads/sections.js';
import {formatSize} from '../../utils/format.js';
import {usePointName} from '../survey/usePointName.js';
import {useShot} from '../survey/useShot.js';
import {useAction} from '../useAction.js';
import {useJob, useJobPoints} from '../useJob.js';
import {usePreference} from '../usePreference.js';
import {usePeg} from './usePeg.js';

const DEFAULTS = {withKeyPoints: false};

/** Within this of the section line, a shot belongs to it whatever peg is nearer. */
const ON_LINE_M = 1;

export const useCrossSection = (alignment) => {
  const {t} = useTranslation();
  const {live, points: pointService, uid} = useServices();
  const {choose, toastWithUndo} = useDialogs();
  const {frame} = useJob();
  const {points} = useJobPoints();
  const peg = usePeg('section', alignment, DEFAULTS);
  const shot = useShot();
  const series = usePointName('X');
  const [code, setCode] = usePreference('sectionCode', '');

  const sections = useMemo(() => sectionsByStation(points, alignment.id), [points, alignment.id]);
  const measured = sections.get(stationKey(peg.station));
  const rows = useMemo(
    () => sectionRows(frame, alignment, measured ?? []),
    [frame, alignment, measured],
  );
  const last = measured?.find(({createdBy}) => createdBy === uid);

  /** Walking on to the next peg without pressing Next is the usual slip, so it is asked about. */
  const settleSection = () => {
    const {position} = live.state.getState();
    const place =
      position?.source === 'gnss' && placeInSection(frame, alignment, peg.station, position);
    if (!place || Math.abs(place.ahead) < ON_LINE_M) return peg.station;
    const other = nearestPeg(peg.road, place.station, peg.spacing);
    if (Math.abs(other - place.station) >= Math.abs(peg.station - place.station)) {
      return peg.station;
    }
    const [current, nearest] = [peg.labelOf(peg.station), peg.labelOf(other)];
    return choose({
      icon: 'git-commit',
      tone: 'warning',
      title: t('crossSection.farTitle', {metres: formatSize(place.ahead)}),
      message: t('crossSection.farMessage', {current, nearest}),
      choices: [
        {value: peg.station, label: current, variant: 'secondary'},
        {value: other, label: nearest},
      ],
    });
  };

  const [measure, busy] = useAction(async () => {
    const station = await settleSection();
    if (station == null) return;
    if (station !== peg.station) peg.change({station});
    const draft = (position) => {
      const {section, ...tags} = sectionTags(frame, alignment, station, position);
      const names = {name: series.name.trim(), code: code.trim()};
      return {...names, ...tags, section: {...section, intervalM: peg.intervalM}};
    };
    const point = await shot.take(draft, {kind: 'xsection'});
    if (point) await series.advancePast(point);
  });

  const [undo] = useAction(async () => {
    await pointService.remove(last);
    const restore = () => pointService.restore(last);
    toastWithUndo(t('point.deleted', {name: last.name}), restore, t('point.restore'));
  });

  return {peg, sections, rows, shot, busy, series, code, setCode, measure, undo: last && undo};
};
