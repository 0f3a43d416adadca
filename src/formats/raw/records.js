/**
 * What `readRaw` found, as the fields of point and setup records; `points` keeps its order.
 *
 * Shots take the job's ground-to-grid scale where the file is `onJobGrid`, unless the file has a
 * scale of its own or states results that its readings must go on giving.
 */
export const rawRecords = (raw, {crsId, onJobGrid, newId}) => {
  const ids = new Map([...raw.setups, ...raw.points].map((item) => [item, newId()]));
  const valuesOf = ({n, e, elev}) => ({crsId, n, e, elev});

  const placeOf = (point) => point && {name: point.name, pointId: ids.get(point)};

  const setupOf = (setup) => {
    const takesJobScale = onJobGrid && !raw.statesResults && Number(setup.fixedScale) === 1;
    return {
      ...setup,
      id: ids.get(setup),
      station: placeOf(setup.station),
      sights: setup.sights.map((sight) => ({...sight, target: placeOf(sight.target)})),
      azimuth: setup.azimuth ? {...setup.azimuth, crsId} : null,
      fixedScale: takesJobScale ? null : setup.fixedScale,
      scaleCrsId: crsId,
    };
  };

  const observationOf = ({setup, reading}) => ({source: 'ts', setupId: ids.get(setup), ...reading});

  const pointOf = (point) => {
    const named = {
      id: ids.get(point),
      name: point.name,
      code: point.code,
      note: point.note ?? null,
    };
    if (!point.sightings) {
      return {...named, solution: 'keyed', observation: {source: 'keyed', ...valuesOf(point)}};
    }
    const [observation, ...repeats] = point.sightings.map(observationOf);
    return {
      ...named,
      solution: 'ts',
      observation,
      ...(repeats.length > 0 && {repeats, useMean: true}),
      ...(point.shift && {shift: point.shift}),
    };
  };

  return {points: raw.points.map(pointOf), setups: raw.setups.map(setupOf)};
};
