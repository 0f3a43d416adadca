import {auth} from '../../functions/src/admin.js';

export const PASSWORD = 'tribrach-demo';

export const LOGINS = [
  {displayName: 'Lead', about: 'leads the demo project', certified: true},
  {displayName: 'Crew', about: 'is a member of it', certified: true},
  {displayName: 'Pending', about: 'is not certified yet', certified: false},
  {displayName: 'Admin', about: 'certifies accounts', certified: true, admin: true},
].map((login) => ({...login, email: `${login.displayName.toLowerCase()}@tribrach.test`}));

export const createLogin = async ({email, displayName, certified, admin = false}) => {
  const account = {email, displayName, password: PASSWORD};
  const {uid} = await auth().createUser({...account, emailVerified: true});
  await auth().setCustomUserClaims(uid, {certified, admin});
  return {...account, uid};
};
