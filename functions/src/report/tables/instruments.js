import {grouped} from '../../../../src/survey/lists.js';
import {visitsOf} from '../../../../src/survey/observations.js';
import {toDegrees} from '../../../../src/survey/plane.js';
import {
  checkDifferences,
  differencesOf,
  isWithinTolerance,
} from '../../../../src/survey/totalStation/checks.js';
import {DASH, formatDms, joinParts} from '../../../../src/utils/format.js';
import {column, count, figure, metres, verdictColumn} from './cells.js';
import {placeColumns} from './points.js';

const angle = (degrees) => ({text: formatDms(degrees), align: 'right'});

export const instrumentTable = ({t, clock}, {points, deriver}) => {
  const nameOf = ({observation: {source, receiver, setupId}}) =>
    (source === 'ts' ? deriver.setups.setupOf(setupId)?.instrument : receiver) ?? DASH;
  const visits = points.flatMap(visitsOf).sort((a, b) => a.at - b.at);
  const mountpointsOf = (uses) => new Set(uses.map(({observation}) => observation.mountpoint));
  return {
    key: 'instruments',
    title: t('paper.instruments'),
    items: grouped(visits, (visit) => `${visit.observation.source} ${nameOf(visit)}`),
    columns: [
      column(t('paper.type'), 12, ([{observation}]) => t(`paper.sources.${observation.source}`)),
      column(t('job.instrument'), 20, ([first]) => nameOf(first)),
      column(t('point.facts.mountpoint'), 12, (uses) => joinParts(...mountpointsOf(uses))),
      column(t('paper.from'), 16, (uses) => clock.cell(uses[0].at)),
      column(t('paper.to'), 16, (uses) => clock.cell(uses.at(-1).at)),
      column(t('paper.shots'), 8, (uses) => count(uses.length)),
    ],
  };
};

export const setupTable = ({t}, {solvedSetups}) => ({
  key: 'setups',
  title: t('paper.setups'),
  items: solvedSetups,
  columns: [
    column(t('setup.station'), 10, ({setup}) => setup.name),
    column(t('paper.method'), 14, ({setup, problem}) =>
      joinParts(t(`setup.methods.${setup.method}`), problem && t('noElev.noSetup')),
    ),
    ...placeColumns(t, ({station}) => station),
    column(`${t('setup.instrumentHeight')} [m]`, 10, ({setup}) => metres(setup.instrumentHeightM)),
    column(t('paper.orientation'), 10, ({station}) =>
      angle(station && toDegrees(station.orientationRad)),
    ),
    column(t('setup.scale'), 10, ({station}) => figure(station?.grid.scale, 6)),
  ],
});

const sightsOf = (t, solved) => {
  const {name, sights, checks} = solved.setup;
  const row = (reading, {target}, purpose, compare) => ({
    name,
    reading,
    target: target?.name ?? t('setup.azimuthMark'),
    purpose,
    differences: solved.station && compare(solved, reading),
  });
  return [
    ...sights.map((sight) =>
      row(sight, sight, t(`setup.uses.${sight.use ?? 'all'}`), differencesOf),
    ),
    ...(checks ?? []).map((check) =>
      row(check, sights[check.sightIndex], t('point.kinds.check'), checkDifferences),
    ),
  ];
};

export const sightTable = ({t}, {job, solvedSetups}) => ({
  key: 'sights',
  title: t('paper.sights'),
  note: t('checks.difference'),
  items: solvedSetups.flatMap((solved) => sightsOf(t, solved)),
  columns: [
    column(t('setup.station'), 9, ({name}) => name),
    column(t('checks.known'), 9, ({target}) => target),
    column(t('setup.useFor'), 11, ({purpose}) => purpose),
    column(t('point.facts.hz'), 10, ({reading}) => angle(reading.hzDeg)),
    column(t('point.facts.zenith'), 10, ({reading}) => angle(reading.zenithDeg)),
    column(t('point.facts.slope'), 11, ({reading}) => metres(reading.slopeM)),
    ...['dDistanceM', 'dAcrossM', 'dHeightM'].map((name) =>
      column(t(`setup.${name}`), 9, ({differences}) => metres(differences?.[name])),
    ),
    verdictColumn(t, ({differences}) => differences && isWithinTolerance(differences, job)),
  ],
});
