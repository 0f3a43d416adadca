import {useCallback, useState} from 'react';
import {useStore} from 'zustand';
import {useServices} from '../../context/ServicesContext.jsx';
import {readAlignmentFile} from '../../formats/alignmentFile.js';
import {runInSlices} from '../../survey/slices.js';
import {useAction} from '../useAction.js';
import {useWork} from '../useWork.js';
import {useStationStyle} from './useStationStyle.js';

/** LandXML often carries a terrain model, which is passed over unread. */
const MAX_BYTES = 64 * 2 ** 20;

/** Returns a function that picks a file for the import screen, and resolves to it. */
export const usePickAlignmentFile = () => {
  const {documents} = useServices();
  const [pick] = useAction(async () => {
    const picked = await documents.pick({maxBytes: MAX_BYTES});
    if (picked) documents.state.setState({picked});
    return picked;
  });
  return pick;
};

/** The picked file, and the `useWork` of reading it. */
export const useAlignmentFile = () => {
  const file = useStore(useServices().documents.state, ({picked}) => picked);
  const [style] = useStationStyle();
  const [styleAtStart] = useState(style);
  const read = useCallback(
    (task) => runInSlices(readAlignmentFile(file, styleAtStart), task),
    [file, styleAtStart],
  );
  return {file, ...useWork(file && read)};
};
