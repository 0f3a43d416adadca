import {geoidLabel} from '../../../../src/utils/describeGeoid.js';
import {formatCount} from '../../../../src/utils/format.js';
import {systemOf} from '../tables/frame.js';
import {drawPanel} from './panel.js';
import {planSheet} from './plan.js';
import {profileSheets} from './profiles.js';
import {sectionSheets} from './sections.js';

const describeScale = (t, {paper, scale, verticalScale = scale}) => {
  const [h, v] = [scale, verticalScale].map(formatCount);
  return `${h === v ? `1:${h}` : t('sheet.scales', {h, v})} (${paper.name})`;
};

/** The drawing of the surveys in one frame: their plan, then each one's profiles and cross-sections. */
export const sheetsOf = (report, surveys) => {
  const {t, project, author, clock, issuedAt} = report;
  const [{frame}] = surveys;
  const sheets = [
    planSheet(report, surveys),
    ...surveys.flatMap((survey) => [
      ...profileSheets(report, survey),
      ...sectionSheets(report, survey),
    ]),
  ];
  return sheets.map((sheet, i) => ({
    ...sheet,
    draw: (pen) => {
      sheet.draw(pen);
      drawPanel(pen, t, sheet, [
        [t('paper.project'), project.name, 3.2],
        [t('sheet.drawing'), sheet.title, 4.2],
        [t('paper.job'), sheet.subject],
        [t('paper.crs'), systemOf(t, frame)],
        [t('paper.geoid'), geoidLabel(t, frame)],
        [t('sheet.scale'), describeScale(t, sheet)],
        [t('paper.preparedBy'), author],
        [t('paper.date'), clock.date(issuedAt)],
        [t('sheet.number'), `${i + 1} / ${sheets.length}`],
      ]);
    },
  }));
};
