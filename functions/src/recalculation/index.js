import {string} from 'yup';
import {GEOID_KINDS, MAX_CRS_ID} from '../../../src/survey/records/frames.js';
import {callable, idArgument, requireLead} from '../callable.js';

const ARGUMENTS = {
  projectId: idArgument(),
  crsId: string().required().max(MAX_CRS_ID),
  geoidKind: string().oneOf(GEOID_KINDS).nullable(),
  geoidFileId: idArgument().notRequired(),
};

export const recalculateProject = callable(
  {timeoutSeconds: 3600, memory: '512MiB', args: ARGUMENTS},
  async (args, caller) => {
    await requireLead(caller, args.projectId);
    const {recalculate} = await import('./recalculate.js');
    return recalculate(args, caller.uid);
  },
);
