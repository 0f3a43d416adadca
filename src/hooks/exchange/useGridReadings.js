import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {toJobPosition} from '../../survey/frame/index.js';
import {
  distanceOf,
  findGridReadings,
  isNear,
  readingKey,
  sampleOf,
} from '../../survey/gridFinder.js';
import {useWork} from './useWork.js';

/** Where the job has no place yet, the file's own latitudes and longitudes may give one. */
const searchFor = (positions, {frame, anchors}) => {
  const own = positions.filter(({lat}) => lat != null).map((place) => toJobPosition(frame, place));
  const known = anchors.length > 0 ? anchors : own.filter(({n}) => n != null);
  return positions.length > 0 && known.length > 0 ? {positions, frame, anchors: known} : null;
};

const asReading = ({crsId, swapped, metresPerUnit}) => ({crsId, swapped, metresPerUnit});

export const useGridReadings = ({positions, value, projectId, onChange, onSettled}) => {
  const {whereabouts} = useServices();
  const place = useWork(useCallback(() => whereabouts.find(projectId), [whereabouts, projectId]));
  const sample = JSON.stringify(sampleOf(positions), ['n', 'e', 'lat', 'lon']);
  const search = useMemo(
    () => place.result && searchFor(JSON.parse(sample), place.result),
    [sample, place.result],
  );
  const distanceM = search ? distanceOf(value, search) : null;
  const far = search ? !isNear(distanceM, search.frame) : false;
  const [found, setFound] = useState(null);
  const [keptKey, setKeptKey] = useState(null);
  const offer = search && found?.search === search ? found : null;

  const lookAround = useEffectEvent(() => {
    const readings = findGridReadings({...search, given: value});
    setFound({search, readings, distanceM, given: asReading(value)});
    if (readings.length === 1) onChange(asReading(readings[0]));
  });
  useEffect(() => {
    if (far && !offer) lookAround();
  }, [far, offer, search]);

  const kept = far && keptKey === sample + readingKey(value);
  const settled = !place.busy && (!far || kept);
  const report = useEffectEvent((state) => onSettled?.(state));
  useEffect(() => {
    report(settled);
  }, [settled]);

  const keep = () => {
    const reading = far ? value : offer.given;
    setKeptKey(sample + readingKey(reading));
    onChange(asReading(reading));
  };

  return (
    offer && {
      readings: offer.readings,
      distanceM: far ? distanceM : offer.distanceM,
      choose: (reading) => onChange(asReading(reading)),
      keep,
      kept,
    }
  );
};
