import {useState} from 'react';
import {alignmentAlong, reverseVertices} from '../../survey/roads/polyline.js';
import {useAction} from '../useAction.js';

/** The `line` along a tapped entity of a drawing, as an unsaved alignment. */
export const useDrawnLine = () => {
  const [{entity, line = null}, setChosen] = useState({});
  const [take] = useAction((tapped) =>
    setChosen({entity: tapped, line: alignmentAlong({...tapped, name: tapped.layer})}),
  );
  return {
    line,
    take,
    reverse: () => take({...entity, vertices: reverseVertices(entity.vertices, entity.closed)}),
    clear: () => setChosen({}),
  };
};
