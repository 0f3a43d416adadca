import {auth, db} from '../admin.js';
import {denial} from '../callable.js';

export const userRef = (uid) => db().collection('users').doc(uid);

export const describeAccount = (record) => ({
  uid: record.uid,
  email: record.email?.toLowerCase() ?? '',
  displayName: record.displayName || record.email || '',
  emailVerified: record.emailVerified,
  certified: !record.disabled && record.customClaims?.certified === true,
  admin: !record.disabled && record.customClaims?.admin === true,
  createdAt: Date.parse(record.metadata.creationTime),
});

/** The account with this `{uid}` or `{email}`, or null. */
export const findAccount = async (identifier) => {
  const [record] = (await auth().getUsers([identifier])).users;
  return record ? describeAccount(record) : null;
};

// A token keeps its claims for up to an hour, so whatever grants access asks for the account.
const requireAccountThat = (holds, refusal) => async (caller) => {
  const account = await findAccount({uid: caller.uid});
  if (!account || !holds(account)) throw denial(refusal);
  return account;
};

export const requireAccount = requireAccountThat(Boolean, 'account.sessionLost');

export const requireAdmin = requireAccountThat(({admin}) => admin, 'admin.notAdmin');

export const requireCertifiedAccount = requireAccountThat(
  ({certified}) => certified,
  'cloud.notCertified',
);

export const saveUser = ({uid, email, displayName, certified}) =>
  userRef(uid).set({email, displayName, certified});

/** Changes the given claims and keeps the others. Resolves to the account as it is then. */
export const mergeClaims = async (uid, claims) => {
  const {customClaims} = await auth().getUser(uid);
  await auth().setCustomUserClaims(uid, {...customClaims, ...claims});
  const account = await findAccount({uid});
  await saveUser(account);
  return account;
};
