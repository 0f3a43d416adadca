import {dec, difference} from '../decimal.js';
import {indexAtStation, SAME_STATION_M} from './search.js';

/**
 * Converts between a road's unbroken stations and the ones on its pegs. Each equation starts a new
 * zone, numbered from 1. Where an equation steps back, a peg's station occurs in two zones.
 */
export const createStationing = (startStation, endStation, equations) => {
  const [startM, endM] = [Number(startStation), Number(endStation)];
  const starts = [{station: startStation, ahead: startStation}, ...equations];
  const zones = starts
    .map(({station, ahead, decreasing}, i) => ({
      station: Math.max(Number(station), startM),
      end: Math.min(Number(starts[i + 1]?.station ?? endM), endM),
      sense: decreasing ? -1 : 1,
      origin: dec(ahead)
        .times(decreasing ? 1 : -1)
        .plus(station),
    }))
    .filter((zone) => zone.end > zone.station);

  const zoneIndexAt = (station) =>
    Math.max(0, indexAtStation(zones, Number(station) + SAME_STATION_M));

  /** Every place where pegs read `shown`, as `{station, zone}`; `pastEnds`, off the road too. */
  const find = (shown, pastEnds = false) =>
    zones.flatMap(({station: from, end, sense, origin}, i) => {
      const station = dec(shown).times(sense).plus(origin);
      const afterStart = (pastEnds && i === 0) || station.gte(from - SAME_STATION_M);
      const beforeEnd = (pastEnds && !zones[i + 1]) || station.lte(end + SAME_STATION_M);
      return afterStart && beforeEnd ? [{station, zone: i + 1}] : [];
    });

  /** What a peg at `station` reads. `zone` is null unless it is needed to tell two pegs apart. */
  const show = (station) => {
    const i = zoneIndexAt(station);
    const shown = difference(station, zones[i].origin).times(zones[i].sense);
    return {shown, zone: zones.length > 1 && find(shown).length > 1 ? i + 1 : null};
  };

  return {zones, find, show};
};
