import {useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useJob} from '../useJob.js';
import {useRecords} from '../useRecords.js';

/** The reference points of the open job's project, as a list of targets in the job's frame. */
export const useReferencePoints = () => {
  const {references, sharedFiles} = useServices();
  const {showError} = useDialogs();
  const {job, frame} = useJob();
  const {records} = useRecords('referenceSets', job.projectId);
  const arrivals = useStore(sharedFiles.state, ({version}) => version);
  const [placed, setPlaced] = useState(() => new Map());

  useEffect(() => {
    let current = true;
    const keep = (id) => (points) =>
      current &&
      setPlaced((before) =>
        before.get(id)?.points === points
          ? before
          : new Map(before).set(id, {points, tag: frame.tag}),
      );
    for (const set of records.filter(({kind}) => kind === 'points')) {
      references.inFrame(set, frame).then(keep(set.id), showError);
    }
    return () => {
      current = false;
    };
  }, [references, records, frame, arrivals, showError]);

  return useMemo(
    () =>
      records.flatMap(({id}) => (placed.get(id)?.tag === frame.tag ? placed.get(id).points : [])),
    [records, placed, frame.tag],
  );
};
