import {crsById} from '../../../../src/survey/crs/index.js';
import {grouped} from '../../../../src/survey/lists.js';
import {isOverLimit} from '../../../../src/survey/localization/diagnosis.js';
import {toDegrees} from '../../../../src/survey/plane.js';
import {rulesOf} from '../../../../src/survey/rules/profiles.js';
import {crsLabel} from '../../../../src/utils/describeCrs.js';
import {geoidLabel} from '../../../../src/utils/describeGeoid.js';
import {formatDms, joinParts} from '../../../../src/utils/format.js';
import {column, factTable, figure, flagged, metres} from './cells.js';

/** What a frame's coordinates are in. A site's own are never given a national system's name. */
export const systemOf = (t, {crsId, site, localization}) => {
  const epsg = !site && crsById(crsId)?.epsg;
  return joinParts(
    crsLabel(t, site ? null : crsId),
    epsg && `EPSG:${epsg}`,
    localization && t('paper.localized'),
  );
};

const projectionFact = (t, {projectionId}) => {
  const {ellipsoid, lat0, lon0, k0, falseN, falseE} = crsById(projectionId);
  const origin = {lat0: Number(lat0.toFixed(9)), lon0: Number(lon0.toFixed(9))};
  return [
    t('paper.projection'),
    joinParts(ellipsoid, t('paper.projectionText', {...origin, k0, falseN, falseE})),
  ];
};

const missingElevationFact = (t, points) => {
  const causes = grouped(
    points.filter(({elev}) => elev == null),
    ({noElev}) => noElev,
  );
  const describe = (some) => `${some.length} (${t(`noElev.${some[0].noElev ?? 'notGiven'}`)})`;
  return causes.length > 0 && [t('paper.noElevation'), causes.map(describe).join(', ')];
};

/** The limits in which a job departs from its profile. */
const changedLimits = (job) => {
  const {limits} = rulesOf({...job, ruleLimits: null});
  return Object.entries(job.ruleLimits ?? {}).filter(
    ([name, value]) => value != null && Number(value) !== Number(limits[name]),
  );
};

const inMetres = (label, value) => [`${label} [m]`, metres(value)];

export const frameTable = ({t}, {job, frame, results}) =>
  factTable(t, 'frame', t('paper.frame'), [
    [t('paper.crs'), systemOf(t, frame)],
    !frame.site && projectionFact(t, frame),
    [t('paper.geoid'), geoidLabel(t, frame)],
    missingElevationFact(t, results),
    !frame.localization && [t('localization.title'), t('paper.none')],
    [t('rules.profile'), t(`rules.profiles.${job.ruleProfile ?? 'standard'}`)],
    inMetres(t('rules.hTol'), job.hTolM),
    inMetres(t('rules.vTol'), job.vTolM),
    inMetres(t('paper.stakeTol'), job.stakeTolM),
    ...changedLimits(job).map(([name, value]) => [t(`rules.limits.${name}`), String(value)]),
  ]);

export const localizationTable = ({t}, {frame}) => {
  if (!frame.localization) return null;
  const {params, maxResidualM} = frame.localization;
  const label = (name) => t(`localization.param.${name}`);
  return factTable(t, 'localization', t('localization.title'), [
    [t('paper.method'), 'E′ = a·E − b·N + tE,  N′ = b·E + a·N + tN'],
    frame.site && projectionFact(t, frame),
    ['a', figure(params.a, 12)],
    ['b', figure(params.b, 12)],
    ...['tN', 'tE', 'dH'].map((name) => inMetres(label(name), params[name])),
    [label('scale'), figure(params.scale, 8)],
    [label('rotation'), formatDms(toDegrees(params.rotationRad), 1)],
    inMetres(label('maxResidual'), maxResidualM),
  ]);
};

export const residualTable = ({t}, {frame: {localization}}) => {
  const residual = (title, name) =>
    column(title, 8, (pair) => flagged(metres(pair[name]), pair.used && isOverLimit(pair[name])));
  return {
    key: 'residuals',
    title: t('paper.residuals'),
    note: t('paper.residualsNote'),
    items: localization?.pairs.map((pair, i) => ({...pair, ...localization.residuals[i]})) ?? [],
    columns: [
      column(t('localization.known'), 14, ({name}) => name),
      column(t('localization.measured'), 14, ({measuredName}) => measuredName),
      column(t('localization.useFor'), 18, ({used, mode}) =>
        t(used ? `localization.mode.${mode}` : 'localization.excluded'),
      ),
      residual(t('coordinate.dN'), 'dN'),
      residual(t('coordinate.dE'), 'dE'),
      residual(t('localization.dHz'), 'horizontalM'),
      residual(t('localization.dV'), 'verticalM'),
    ],
  };
};
