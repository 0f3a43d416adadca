import {useJob} from '../useJob.js';
import {useJobMemory} from '../usePreference.js';
import {useRecords} from '../useRecords.js';

/** The open job's alignments, and the one that the road screens work on. */
export const useAlignments = () => {
  const {records: alignments, loaded} = useRecords('alignments', useJob().job.id);
  const [chosenId, choose] = useJobMemory('alignmentId');
  const alignment = alignments.find(({id}) => id === chosenId) ?? (loaded ? alignments[0] : null);
  return {alignments, loaded, alignment, choose};
};
