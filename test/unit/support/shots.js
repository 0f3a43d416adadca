const MORNING = Date.UTC(2027, 0, 8, 0, 0);

/** A GNSS observation in Seoul that meets every rule profile, made `minute` into the day. */
export const goodObservation = ({minute = 0, ...changes} = {}) => ({
  source: 'gnss',
  lat: '37.5665',
  lon: '126.978',
  antennaH: '62',
  poleHeightM: '2',
  antennaOffsetM: '0',
  sigmaN: '0.006',
  sigmaE: '0.008',
  sigmaU: '0.02',
  pdop: 1.4,
  satellites: 18,
  gpsOnly: false,
  correctionAgeS: 1,
  fixedForS: 60,
  startedAt: MORNING + minute * 60_000,
  endedAt: MORNING + minute * 60_000 + 10_000,
  streamId: 'first',
  solution: 'fixed',
  epochs: 11,
  ...changes,
});

export const goodReading = (changes) => ({
  observation: goodObservation(changes),
  solution: changes?.solution ?? 'fixed',
  hPrecM: '0.01',
  vPrecM: '0.02',
  epochs: 11,
});
