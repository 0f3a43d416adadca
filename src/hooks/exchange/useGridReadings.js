import {useCallback, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {toJobPosition} from '../../survey/frame/index.js';
import {
  distanceOf,
  findGridReadings,
  hasTwin,
  isNear,
  readingKey,
  sampleOf,
} from '../../survey/gridFinder.js';
import {useWork} from '../useWork.js';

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
  const [acceptedKey, setAcceptedKey] = useState(null);
  const offer = search && found?.search === search ? found : null;

  const lookAround = useEffectEvent(() => {
    const readings = findGridReadings({...search, given: value});
    const needed = far || hasTwin(value, readings);
    setFound({search, readings, needed, farM: far ? distanceM : null, given: asReading(value)});
    if (far && readings.length === 1) onChange(asReading(readings[0]));
  });
  useEffect(() => {
    if (search && (!offer || (far && !offer.farM))) lookAround();
  }, [far, offer, search]);

  const accepted = acceptedKey === sample + readingKey(value);
  const inDoubt = far || (offer?.needed && readingKey(value) === readingKey(offer.given));
  const settled = !place.busy && (!search || Boolean(offer)) && (accepted || !inDoubt);
  const report = useEffectEvent((state) => onSettled?.(state));
  useEffect(() => {
    report(settled);
  }, [settled]);

  if (!offer?.needed) return null;
  const choose = (reading) => {
    setAcceptedKey(sample + readingKey(reading));
    onChange(asReading(reading));
  };
  return {
    readings: offer.readings,
    farM: far ? distanceM : offer.farM,
    isChosen: (reading) => settled && readingKey(reading) === readingKey(value),
    choose,
    keep: () => choose(far ? value : offer.given),
    kept: far && accepted,
  };
};
