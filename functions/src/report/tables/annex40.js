import {dec} from '../../../../src/survey/decimal.js';
import {rodHeightOf} from '../../../../src/survey/frame/heights.js';
import {grouped} from '../../../../src/survey/lists.js';
import {isCheck, observationsOf, visitsOf} from '../../../../src/survey/observations.js';
import {formatMetres, joinParts} from '../../../../src/utils/format.js';
import {column, count, figure, metres, under} from './cells.js';

export const isPublicSurvey = ({job}) => job.ruleProfile === 'krPublic';

/** A job's GNSS observations in time order, as `{point, observation, at, session}`. */
const sessionsOf = ({points}) =>
  points
    .flatMap(visitsOf)
    .filter(({observation}) => observation.source === 'gnss')
    .map((visit) => ({
      ...visit,
      session: observationsOf(visit.point).indexOf(visit.observation) + 1,
    }))
    .sort((a, b) => a.at - b.at);

/** The sessions of each form, whose head has room for one day, observer, receiver and antenna height. */
export const observationRecords = ({clock}, survey) =>
  grouped(sessionsOf(survey), ({point, observation, at}) =>
    [clock.date(at), point.createdBy, rodHeightOf(observation), observation.receiver].join(),
  );

const recorded =
  (field, show) =>
  ({observation}) =>
    observation[field] == null ? '' : show(observation[field]);

const remarksOf = (t, {point, observation: {solution, epochs, gpsOnly}}) =>
  joinParts(
    isCheck(point) && t('point.kinds.check'),
    solution && t(`solution.${solution}`),
    epochs && `${epochs} Epoch`,
    gpsOnly && t('annex.gpsOnly'),
  );

/** The columns of the observation record. `placeColumns(title, placeOf)` lays out E, N and h. */
const columnsOf = ({t, clock}, {deriver}, placeColumns) => {
  const time = (title, field) =>
    column(
      title,
      7,
      recorded(field, (at) => ({text: clock.time(at), align: 'centre'})),
    );
  const precision = (title, field) =>
    column(
      title,
      4.5,
      recorded(field, (sigma) => figure(dec(sigma).times(100), 1)),
    );
  const meanOf = ({point, observation}) =>
    observation === point.repeats?.at(-1) && deriver.results({...point, useMean: true});
  return [
    column(t('annex.id'), 10, ({point}) => point.name),
    column(t('annex.session'), 6.5, ({session}) => count(session)),
    time(t('annex.start'), 'startedAt'),
    time(t('annex.end'), 'endedAt'),
    column(
      'PDOP',
      5.5,
      recorded('pdop', (pdop) => figure(pdop, 1)),
    ),
    column(t('annex.satellites'), 7.5, recorded('satellites', count)),
    ...under(t('annex.precision'), [
      precision('E/X', 'sigmaE'),
      precision('N/Y', 'sigmaN'),
      precision('H/Z', 'sigmaU'),
    ]),
    ...placeColumns(t('annex.observed'), ({point, observation}) =>
      point.repeats || point.shift ? deriver.position(observation) : point,
    ),
    ...placeColumns(t('annex.mean'), meanOf),
    column(t('annex.recordRemarks'), 17, (session) => remarksOf(t, session)),
  ];
};

const AXES = {E: 'e', N: 'n', h: 'h'};

/** As the form has them, with a position in one cell. */
export const formColumns = (report, survey) =>
  columnsOf(report, survey, (title, placeOf) => [
    column(`${title}\nENh`, 22, (session) => {
      const place = placeOf(session);
      const values = place ? Object.values(AXES).map((axis) => formatMetres(place[axis])) : [];
      return {text: values.join(' / '), font: 'figures', align: 'centre'};
    }),
  ]);

/** The same for the workbook, with a number in each cell. */
export const observationTable = (report, survey) => {
  const {t, clock, nameOf} = report;
  const placeColumns = (title, placeOf) =>
    under(
      title,
      Object.entries(AXES).map(([label, axis]) =>
        column(label, 11, (session) => metres(placeOf(session)[axis])),
      ),
    );
  return {
    key: 'observations',
    title: t('annex.observations'),
    items: sessionsOf(survey),
    columns: [
      column(t('annex.date'), 9, ({at}) => clock.date(at)),
      column(t('annex.observer'), 10, ({point}) => nameOf(point.createdBy)),
      column(t('annex.antennaHeight'), 8, ({observation}) => metres(rodHeightOf(observation))),
      ...columnsOf(report, survey, placeColumns),
    ],
  };
};
