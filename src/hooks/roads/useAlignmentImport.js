import {useCallback, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {NAMED_SYSTEMS} from '../../survey/crs/index.js';
import {keyedCrsId} from '../../survey/frame/index.js';
import {withReading} from '../../survey/roads/reading.js';
import {useAction} from '../useAction.js';
import {useJob} from '../useJob.js';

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
