import {useMemo} from 'react';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useRoadOverlay} from '../../hooks/roads/useRoadOverlay.js';
import {useJob} from '../../hooks/useJob.js';
import {useWideLayout} from '../../hooks/useWideLayout.js';
import {roadInJob} from '../../survey/roads/jobRoad.js';
import JobPlan from '../plan/JobPlan.jsx';
import SectionPlot from './SectionPlot.jsx';

const HALF_LINE_M = 20;

const SectionPlan = ({alignment, station}) => {
  const {frame} = useJob();
  const centreline = useRoadOverlay(alignment, station);
  const ends = useMemo(
    () =>
      [-HALF_LINE_M, HALF_LINE_M]
        .map((offset) => roadInJob(frame, alignment).place(station, offset))
        .filter(Boolean)
        .map(({n, e}) => ({n: Number(n), e: Number(e)})),
    [frame, alignment, station],
  );
  const overlays = useMemo(
    () => [centreline, {type: 'path', points: ends, tone: 'danger', dashed: true}],
    [centreline, ends],
  );
  return <JobPlan follow overlays={overlays} focus={ends} />;
};

/** The section line on the plan, or, when `plotted`, the section itself. A tablet shows both. */
const SectionView = ({plotted, rows, ...section}) => {
  const wide = useWideLayout();
  return (
    <>
      {wide || !plotted ? <SectionPlan {...section} /> : null}
      {plotted ? <SectionPlot live rows={rows} style={layoutStyles.fill} {...section} /> : null}
    </>
  );
};

export default SectionView;
