import {HttpsError, onCall} from 'firebase-functions/https';
import {object, string, ValidationError} from 'yup';
import {CLOUD_REGION} from '../../src/config/constants.js';
import {Problem} from '../../src/survey/problem.js';
import {ID} from '../../src/survey/sync/shape.js';
import {projectRef} from './admin.js';

/** An argument that names a document. It can hold no `/`, so it cannot reach another path. */
export const idArgument = () => string().required().matches(ID);

/**
 * A callable for signed-in users. `args` holds a yup schema for each argument, and the other
 * options are Cloud Functions' own. `handle(args, caller)` gets `caller: {uid, token}`, and a
 * `Problem` that it throws reaches the app as the same `Problem`.
 */
export const callable = ({args = {}, ...options}, handle) => {
  const schema = object(args).noUnknown().strict();
  return onCall({region: CLOUD_REGION, ...options}, async ({auth: caller, data}) => {
    if (!caller) throw new HttpsError('unauthenticated', 'Sign in first.');
    try {
      return await handle(schema.validateSync(data ?? {}), caller);
    } catch (error) {
      if (error instanceof ValidationError) {
        throw new HttpsError('invalid-argument', error.message, {key: 'cloud.badRequest'});
      }
      if (error instanceof Problem) {
        const {key, params} = error;
        throw new HttpsError('failed-precondition', key, {key, params});
      }
      throw error;
    }
  });
};

export const denial = (key) => new HttpsError('permission-denied', key, {key});

const requireCertified = (caller) => {
  if (caller.token.certified !== true) throw denial('cloud.notCertified');
};

/** Resolves to the caller's active membership, read in `transaction` if there is one. */
export const requireMember = async (caller, projectId, transaction) => {
  requireCertified(caller);
  const ref = projectRef(projectId).collection('members').doc(caller.uid);
  const membership = (await (transaction ? transaction.get(ref) : ref.get())).data();
  if (!membership?.active) throw denial('cloud.notMember');
  return membership;
};

export const requireLead = async (caller, projectId, transaction) => {
  const membership = await requireMember(caller, projectId, transaction);
  if (membership.role !== 'lead') throw denial('cloud.notLead');
  return membership;
};
