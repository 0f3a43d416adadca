import {useMemo} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import {keyPointAt, nearestPeg, stepStation} from '../../survey/roads/pegs.js';
import {roadOf} from '../../survey/roads/road.js';
import {SAME_STATION_M} from '../../survey/roads/search.js';
import {stationLabel} from '../../survey/roads/stationText.js';
import {useJob} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';
import {useStationStyle} from './useStationStyle.js';

const NOTHING = {};

/**
 * Where one kind of `work` stands on an alignment: its station, the spacing of its pegs and whatever
 * else is in `defaults`. The job remembers it for each alignment.
 */
export const usePeg = (work, alignment, defaults) => {
  const {live} = useServices();
  const {frame} = useJob();
  const [style] = useStationStyle();
  const [remembered, remember] = useJobMemory(`${work} ${alignment.id}`, NOTHING);
  const road = roadOf(alignment);

  const {station: last, ...settings} = {intervalM: style.chainM, ...defaults, ...remembered};
  const onRoad = road.start - last <= SAME_STATION_M && last - road.end <= SAME_STATION_M;
  const station = onRoad ? last : road.start;
  const {intervalM, withKeyPoints} = settings;
  const spacing = useMemo(() => ({intervalM, withKeyPoints}), [intervalM, withKeyPoints]);

  /** The peg closest to the pole, or null with no position. */
  const nearest = () => {
    const {position} = live.state.getState();
    const place = position && roadInJob(frame, alignment).locate(position);
    return place && nearestPeg(road, place.station, spacing);
  };

  return {
    ...settings,
    road,
    station,
    spacing,
    keyPoint: keyPointAt(road, station),
    previous: stepStation(road, station, -1, spacing),
    next: stepStation(road, station, 1, spacing),
    nearest,
    labelOf: (other) => stationLabel(road, other, style),
    change: (changes) => remember({...remembered, ...changes}),
  };
};
