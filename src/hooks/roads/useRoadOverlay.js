import {useMemo} from 'react';
import {designConverter} from '../../survey/frame/index.js';
import {outlineOf} from '../../survey/roads/outline.js';
import {useJob} from '../useJob.js';

const REDRAW_EVERY_M = 200;

/** An alignment as an overlay of the job's plan, drawn finely round `station`. */
export const useRoadOverlay = (alignment, station = 0) => {
  const {frame} = useJob();
  const near = Math.round(station / REDRAW_EVERY_M) * REDRAW_EVERY_M;
  return useMemo(() => {
    if (!alignment) return null;
    const convert = designConverter(frame, alignment.crsId);
    const outline = outlineOf(alignment, near);
    return {type: 'path', tone: 'info', points: convert ? outline.map(convert) : outline};
  }, [frame, alignment, near]);
};

/** A line that was just chosen, with a mark on the end that it starts from. */
export const useLineOverlays = (line) => {
  const path = useRoadOverlay(line);
  return useMemo(
    () => (path ? [path, {type: 'marker', at: path.points[0], label: 'BP', tone: 'brand'}] : []),
    [path],
  );
};
