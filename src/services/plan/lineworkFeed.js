import {createLineworkSource} from '../../survey/plan/lineworkSource.js';
import {DEPTH} from './liveScene.js';

export const feedLinework = ({linework}, {frame, scene}) => {
  let source;
  const show = (change) => {
    if (change.reset) source = createLineworkSource(frame);
    source.update(change);
    scene.show(source, DEPTH.linework);
  };
  show({reset: true, added: linework.lines(), removed: []});
  return linework.subscribe(show);
};
