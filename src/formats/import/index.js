import {detectEncoding} from '../text.js';
import {archiveSource} from './archiveSource.js';
import {csvSource} from './csvSource.js';
import {instrumentSource} from './instrumentSource.js';
import {nmeaSource} from './nmeaSource.js';

// Every file of points comes in by three steps, each of them sliceable work. It is opened once,
// listed again whenever the user changes a setting, and turned into records when they accept.

const SOURCES = {csv: csvSource, raw: instrumentSource, nmea: nmeaSource, tribrach: archiveSource};

export const holdsPoints = (kind) => kind in SOURCES;

/** True for a file of northings and eastings, whose coordinate system only the user can name. */
export const isOnGrid = ({kind, settings}) =>
  kind === 'raw' ? !settings.inDegrees : kind === 'csv' && !settings.layout.geographic;

/** An instrument's angles and distances no longer fit coordinates that were swapped or scaled. */
export const dropsReadings = ({kind, settings}) =>
  kind === 'raw' && (settings.swapped || Number(settings.metresPerUnit) !== 1);

/** Gives `{kind, encoding, content, settings}`, with the settings that the file suggests. */
export function* openPointFile(kind, bytes, encoding = detectEncoding(bytes)) {
  const {content, settings} = yield* SOURCES[kind].open(bytes, encoding);
  return {kind, encoding, content, settings: {swapped: false, metresPerUnit: '1', ...settings}};
}

/** Gives `{points, problems, notices}`, in the file's own numbers. */
export function* listPoints({kind, content}, settings) {
  const {list} = SOURCES[kind];
  return {problems: [], notices: [], ...(list ? yield* list(content, settings) : content)};
}

/** Gives `{points, setups, rawObservations}`, linked by ids from `context.newId()`. */
export function* draftRecords(kind, listing, settings, context) {
  const source = settings.inDegrees || dropsReadings({kind, settings}) ? csvSource : SOURCES[kind];
  const records = yield* source.records(listing, settings, context);
  return {setups: [], rawObservations: [], ...records};
}
