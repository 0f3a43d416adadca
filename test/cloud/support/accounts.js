import {randomUUID} from 'node:crypto';
import {auth} from '../../../functions/src/admin.js';
import {emulatorAddress} from '../../emulators/environment.js';

/** A new account on the emulator, so that no two tests share one. */
export const createAccount = async ({
  displayName = 'Surveyor',
  emailVerified = true,
  certified = true,
  admin = false,
} = {}) => {
  const email = `${randomUUID().slice(0, 8)}@${emulatorAddress().projectId}.test`;
  const password = randomUUID();
  const {uid} = await auth().createUser({email, password, displayName, emailVerified});
  await auth().setCustomUserClaims(uid, {certified, admin});
  return {uid, email, password, displayName};
};
