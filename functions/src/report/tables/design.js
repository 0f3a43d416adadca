import {cutOrFill} from '../../../../src/survey/stakeout/stakes.js';
import {column, flagged, metres, under, verdictColumn} from './cells.js';
import {placeColumns} from './points.js';

const cutAndFillColumns = (t) =>
  ['cut', 'fill'].map((kind) =>
    column(t(`stake.${kind}`), 7, ({dH}) => {
      const found = cutOrFill(dH);
      return [kind, 'grade', null].includes(found) ? metres(dH?.abs()) : '';
    }),
  );

/** The as-staked coordinates are in the results, under the point's name. */
export const stakeTable = ({t}, {job, stakes}) => ({
  key: 'stakeout',
  title: t('paper.stakeout'),
  note: t('paper.stakeoutNote', {limit: job.stakeTolM}),
  items: stakes,
  columns: [
    column(t('stake.target'), 12, ({target}) => target.name),
    ...under(
      t('paper.designed'),
      placeColumns(t, ({target}) => target),
    ),
    column(t('paper.staked'), 12, ({point}) => point.name),
    ...under(
      t('paper.staked'),
      placeColumns(t, ({point}) => point),
    ).map((each) => ({...each, workbookOnly: true})),
    column(t('coordinate.dN'), 6.5, ({dN}) => metres(dN)),
    column(t('coordinate.dE'), 6.5, ({dE}) => metres(dE)),
    column(t('checks.plan'), 7, ({distance, withinTol}) => flagged(metres(distance), !withinTol)),
    ...cutAndFillColumns(t),
    verdictColumn(t, ({withinTol}) => withinTol),
  ],
});

export const sectionTable = ({t, station}, {sections}) => ({
  key: 'sections',
  title: t('paper.sections'),
  note: t('paper.sectionsNote'),
  items: sections.flatMap((section) => section.rows.map((row) => ({...row, section}))),
  columns: [
    column(t('paper.alignment'), 14, ({section}) => section.alignment?.name),
    column(t('coordinate.station'), 12, ({section}) => station(section)),
    column(t('point.name'), 12, ({point}) => point.name),
    column(t('coordinate.offset'), 8, ({offset}) => metres(offset)),
    column(t('paper.ground'), 8, ({elev}) => metres(elev)),
    column(t('paper.design'), 8, ({designElev}) => metres(designElev)),
    ...cutAndFillColumns(t),
  ],
});
