// The simulator's own NMEA writer. It shares no code with the app's reader.

// The height of the receiver's built-in geoid, which the app has to take off again.
const SEPARATION_M = 18.5;

// Each satellite is [id, elevation, azimuth].
const CONSTELLATIONS = [
  {
    talker: 'GP',
    systemId: 1,
    sky: '2 67 48, 5 41 292, 12 23 164, 15 55 221, 18 18 317, 24 36 97, 29 8 131',
  },
  {talker: 'GL', systemId: 2, sky: '66 48 12, 67 29 256, 76 72 170, 82 21 62'},
  {talker: 'GA', systemId: 3, sky: '3 59 329, 8 33 195, 13 44 139, 26 17 233, 31 6 22'},
  {talker: 'GB', systemId: 4, sky: '7 79 275, 10 52 88, 21 27 343, 34 19 283, 42 31 33'},
].map(({sky, ...system}) => ({
  ...system,
  satellites: sky.split(', ').map((satellite) => satellite.split(' ').map(Number)),
}));

const MASK_DEG = 15;

export const sentence = (...fields) => {
  const body = fields.flat().join(',');
  const sum = Buffer.from(body).reduce((total, byte) => total ^ byte, 0);
  return `$${body}*${sum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
};

const padded = (value, width) => String(value).padStart(width, '0');

const angle = (degrees, width, sides) => {
  const nanoMinutes = Math.round(Math.abs(degrees) * 60e9);
  const minutes = padded(((nanoMinutes % 60e9) / 1e9).toFixed(9), 12);
  return [padded(Math.floor(nanoMinutes / 60e9), width) + minutes, sides[degrees < 0 ? 1 : 0]];
};

const place = ({lat, lon}) => [...angle(lat, 2, 'NS'), ...angle(lon, 3, 'EW')];

const clock = (timeMs) => new Date(timeMs).toISOString().slice(11, 22).replaceAll(':', '');

const day = (timeMs) => new Date(timeMs).toISOString().slice(2, 10).split('-').reverse().join('');

export const gga = (fix) => {
  const {timeMs, quality, satellites, hdop, h, ageS, separationM = SEPARATION_M} = fix;
  if (quality === 0) return sentence('GNGGA', clock(timeMs), ',,,,0,00,99.99,,,,,,');
  const heights = [(h - separationM).toFixed(4), 'M', separationM.toFixed(4), 'M'];
  const corrections = ageS == null ? ['', ''] : [ageS.toFixed(1), '0001'];
  const status = [quality, padded(satellites, 2), hdop.toFixed(1)];
  return sentence('GNGGA', clock(timeMs), place(fix), status, heights, corrections);
};

export const gst = ({timeMs, hPrecM, vPrecM}) => {
  const [north, east] = [0.8 * hPrecM, 0.6 * hPrecM].map((sigma) => sigma.toFixed(4));
  return sentence('GNGST', clock(timeMs), 1.2, north, east, 0, north, east, vPrecM.toFixed(4));
};

const rmc = (fix) => {
  const status = fix.quality === 0 ? 'V,,,,' : ['A', ...place(fix)];
  return sentence('GNRMC', clock(fix.timeMs), status, '0.0,', day(fix.timeMs), ',', fix.mode, 'V');
};

const gsas = ({satellites: count, pdop, hdop}) => {
  let wanted = count;
  return CONSTELLATIONS.map(({systemId, satellites}) => {
    const used = satellites.filter(([, elevation]) => elevation >= MASK_DEG).slice(0, wanted);
    wanted -= used.length;
    const ids = Array.from({length: 12}, (_, slot) => (used[slot] ? padded(used[slot][0], 2) : ''));
    const vdop = Math.sqrt(pdop ** 2 - hdop ** 2);
    const dops = [pdop, hdop, vdop].map((dop) => dop.toFixed(1));
    return sentence('GNGSA,A,3', ids, dops, systemId);
  });
};

const gsvs = CONSTELLATIONS.flatMap(({talker, satellites}) => {
  const lines = Math.ceil(satellites.length / 4);
  return Array.from({length: lines}, (_, line) => {
    const four = satellites.slice(4 * line, 4 * line + 4).flatMap(([id, elevation, azimuth]) => {
      const signal = Math.round(30 + elevation / 4);
      return [padded(id, 2), padded(elevation, 2), padded(azimuth, 3), signal];
    });
    return sentence(`${talker}GSV`, lines, line + 1, padded(satellites.length, 2), four, 1);
  });
});

/** One epoch, in a ZED-F9P's order. */
export const epochText = (fix, {withSky, withGst}) => {
  const solved = fix.quality !== 0;
  return [rmc(fix), gga(fix), solved && gsas(fix), withSky && gsvs, solved && withGst && gst(fix)]
    .flat()
    .filter(Boolean)
    .join('');
};
