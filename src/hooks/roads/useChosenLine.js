import {useState} from 'react';
import {keyedCrsId} from '../../survey/frame/index.js';
import {MAX_DESIGN_NAME} from '../../survey/records/stakeout.js';
import {alignmentFromVertices, reverseVertices} from '../../survey/roads/polyline.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

const alignmentAlong = ({name, crsId, vertices, closed}) => ({
  ...alignmentFromVertices(vertices, {closed}),
  name: name.slice(0, MAX_DESIGN_NAME),
  crsId: crsId ?? null,
});

/** A `line` between two points or along an entity of a drawing, as an unsaved alignment. */
export const useChosenLine = () => {
  const {frame} = useJob();
  const [chosen, setChosen] = useState(null);
  const [take] = useAction((path) => {
    const line = alignmentAlong(path);
    setChosen({path, line});
    return line;
  });
  return {
    line: chosen?.line ?? null,
    takePoints: (from, to) =>
      take({name: `${from.name}-${to.name}`, crsId: keyedCrsId(frame), vertices: [from, to]}),
    takeEntity: (entity) => take({...entity, name: entity.layer}),
    reverse: () =>
      take({...chosen.path, vertices: reverseVertices(chosen.path.vertices, chosen.path.closed)}),
  };
};
