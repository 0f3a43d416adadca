import {useCallback, useEffect, useMemo, useState} from 'react';
import {useServices} from '../../context/ServicesContext.jsx';
import {listPoints, openPointFile} from '../../formats/import/index.js';
import {runInSlices} from '../../survey/slices.js';
import {useWork} from '../useWork.js';

/**
 * The picked file as the preview shows it: its `listing` under the current `settings`, which
 * `change(part)` alters. `crsId` is the system that it is first taken to be in.
 */
export const usePointFile = (crsId) => {
  const {documents} = useServices();
  const [{name, kind, bytes}] = useState(() => documents.state.getState().picked);
  useEffect(() => documents.state.setState({picked: null}), [documents]);
  const [chosen, setChosen] = useState({});

  const {encoding} = chosen;
  const opening = useWork(
    useCallback(
      (task) => runInSlices(openPointFile(kind, bytes, encoding), task),
      [kind, bytes, encoding],
    ),
  );
  const file = opening.result;
  const settings = {crsId, encoding: file?.encoding, ...file?.settings, ...chosen};

  const {layout, fixedOnly, mean, prefix} = settings;
  const listing = useWork(
    useMemo(
      () =>
        file && ((task) => runInSlices(listPoints(file, {layout, fixedOnly, mean, prefix}), task)),
      [file, layout, fixedOnly, mean, prefix],
    ),
  );

  return {
    name,
    kind,
    content: file?.content,
    settings,
    change: (part) => setChosen((before) => ({...before, ...part})),
    listing: listing.result,
    error: opening.error ?? listing.error,
    busy: opening.busy || listing.busy,
    progress: opening.busy ? opening.progress : listing.progress,
  };
};
