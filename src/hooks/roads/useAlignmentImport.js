import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {readAlignmentFile} from '../../formats/alignmentFile.js';
import {NAMED_SYSTEMS} from '../../survey/crs/index.js';
import {keyedCrsId} from '../../survey/frame/index.js';
import {withReading} from '../../survey/roads/reading.js';
import {runInSlices} from '../../survey/slices.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';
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

/** The user's choices about the designs of a file, and the import itself. */
export const useAlignmentImport = ({designs, epsg}, onImported) => {
  const {t} = useTranslation();
  const {alignments} = useServices();
  const {toast} = useDialogs();
  const {frame} = useJob();
  const declared = NAMED_SYSTEMS.find((crs) => crs.epsg === epsg);
  const [reading, setReading] = useState({
    crsId: declared?.id ?? keyedCrsId(frame),
    swapped: false,
    metresPerUnit: 1,
  });
  const [index, setIndex] = useState(0);
  const [choices, setChoices] = useState(() => designs.map(() => ({included: true, profile: 0})));
  const choice = choices[index];

  const build = useCallback(
    (i, profile) => {
      const {alignment, profiles} = designs[i];
      return withReading({...alignment, profile: profiles[profile]?.vips ?? []}, reading);
    },
    [designs, reading],
  );

  const [save, saving] = useAction(async () => {
    const stored = await alignments.save(
      choices.flatMap(({included, profile}, i) => (included ? [build(i, profile)] : [])),
    );
    toast(t('alignment.imported', {count: stored.length}));
    onImported();
  });

  return {
    reading,
    changeReading: (changes) => setReading((before) => ({...before, ...changes})),
    positions: useMemo(
      () => designs.flatMap(({alignment}) => alignment.elements.map(({start}) => start)),
      [designs],
    ),
    index,
    setIndex,
    choices,
    choose: (changes) =>
      setChoices(choices.map((each) => (each === choice ? {...each, ...changes} : each))),
    keepOnlyShown: () => setChoices(choices.map((each) => ({...each, included: each === choice}))),
    shown: useMemo(() => build(index, choice.profile), [build, index, choice.profile]),
    save,
    saving,
  };
};
