import {difference} from '../survey/decimal.js';
import {poleHeightOf} from '../survey/observations.js';
import {crsLabel} from './describeCrs.js';
import {DASH, formatDms, formatMetres, formatMillimetres} from './format.js';

/** A record in a few words, such as "Point P101". */
export const describeRecord = (t, {collection, record}) =>
  [t([`recordKind.${collection}`, 'recordKind.other']), record.name].filter(Boolean).join(' ');

const words = (label, read, always) => ({label, read, always});
const metres = (label, read, always) => ({label, read, always, isLength: true});

const describeSights = ({sights}) =>
  sights.flatMap(({target, use}) => (use === 'none' ? [] : (target?.name ?? DASH))).join(', ');

const usedPairs = ({localization}) => localization?.pairs?.filter(({used}) => used).length;

const LINES = {
  points: (t) => [
    words(t('common.name'), (point) => point.name, true),
    words(t('point.code'), (point) => point.code, true),
    metres(t('coordinate.n'), (point) => point.n, true),
    metres(t('coordinate.e'), (point) => point.e, true),
    metres(t('coordinate.elev'), (point) => point.elev, true),
    metres(t('coordinate.h'), (point) => point.h),
    metres(t('conflict.poleHeight'), (point) => poleHeightOf(point.observation)),
    words(t('conflict.solution'), (point) => t(`solution.${point.solution}`)),
    metres(t('conflict.hPrecision'), (point) => point.hPrecM),
    metres(t('conflict.vPrecision'), (point) => point.vPrecM),
    words(t('conflict.observations'), (point) => 1 + (point.repeats?.length ?? 0)),
    words(t('point.note'), (point) => point.note),
  ],
  setups: (t) => [
    words(t('common.name'), (setup) => setup.name, true),
    words(t('conflict.station'), (setup) => setup.station?.name, true),
    metres(t('conflict.instrumentHeight'), (setup) => setup.instrumentHeightM, true),
    words(t('conflict.sights'), describeSights, true),
    words(t('coordinate.azimuth'), (setup) => formatDms(setup.azimuth?.deg)),
    words(t('conflict.scale'), (setup) => setup.fixedScale),
    words(t('conflict.checks'), (setup) => setup.checks?.length),
  ],
  jobs: (t) => [
    words(t('conflict.crs'), (job) => crsLabel(t, job.crsId), true),
    words(t('conflict.geoid'), (job) => t(`geoids.kind.${job.geoidKind}`), true),
    words(t('conflict.pairs'), usedPairs, true),
  ],
};

const signedMillimetres = (metresApart) => {
  const text = formatMillimetres(metresApart);
  return `${Number(text) > 0 ? '+' : ''}${text} mm`;
};

/**
 * Two versions of a record as lines `{label, a, b, differs, apart}`: its main values, and any other
 * that differs. `apart` is `b − a` in millimetres, for lengths that differ.
 */
export const compareVersions = (t, collection, first, second) => {
  const state = ({deleted}) => t(deleted ? 'conflict.deleted' : 'conflict.present');
  const lines = [words(t('conflict.state'), state), ...LINES[collection](t)];
  return lines.flatMap(({label, read, always, isLength}) => {
    const values = [read(first), read(second)];
    const [a, b] = values.map((value) => (isLength ? formatMetres(value) : String(value || DASH)));
    const differs = a !== b;
    const gap = isLength && differs ? difference(values[1], values[0]) : null;
    return always || differs ? [{label, a, b, differs, apart: gap && signedMillimetres(gap)}] : [];
  });
};
