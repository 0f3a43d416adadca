import {Problem} from '../../survey/problem.js';

export const SESSION_LOST = 'account.sessionLost';

// An unknown address reads like a wrong password, so that nobody can probe for accounts.
const KEYS = new Map([
  ['auth/email-already-in-use', 'account.emailInUse'],
  ['auth/internal-error', 'cloud.unreachable'],
  ['auth/invalid-credential', 'account.wrongCredentials'],
  ['auth/invalid-email', 'account.invalidEmail'],
  ['auth/invalid-user-token', SESSION_LOST],
  ['auth/network-request-failed', 'cloud.unreachable'],
  ['auth/password-does-not-meet-requirements', 'account.weakPassword'],
  ['auth/timeout', 'cloud.unreachable'],
  ['auth/too-many-requests', 'account.tooManyAttempts'],
  ['auth/user-disabled', 'account.disabled'],
  ['auth/user-not-found', 'account.wrongCredentials'],
  ['auth/user-token-expired', SESSION_LOST],
  ['auth/weak-password', 'account.weakPassword'],
  ['auth/wrong-password', 'account.wrongCredentials'],
]);

/** Wraps an async function so that Firebase Auth's refusals leave it as `Problem`s. */
export const withAuthProblems =
  (work) =>
  async (...args) => {
    try {
      return await work(...args);
    } catch (error) {
      throw KEYS.has(error.code) ? new Problem(KEYS.get(error.code)) : error;
    }
  };
