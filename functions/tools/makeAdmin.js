// Makes an existing account a certified admin. Only an operator's Google credentials can do this.
import {certify} from '../src/team/certification.js';
import {findAccount, mergeClaims} from '../src/team/users.js';

const USAGE = 'Usage: node functions/tools/makeAdmin.js FIREBASE_PROJECT_ID EMAIL [--revoke]';

const refuse = (reason) => {
  console.error(reason);
  process.exit(1);
};

const [projectId, email, flag] = process.argv.slice(2);
if (!email?.includes('@') || (flag && flag !== '--revoke')) refuse(USAGE);
process.env.FIREBASE_CONFIG = JSON.stringify({projectId});

const account = await findAccount({email: email.toLowerCase()});
if (!account) refuse(`${email} has no account in ${projectId}. Sign up in the app first.`);

if (flag) {
  await mergeClaims(account.uid, {admin: false});
  console.log(`${email} is no longer an admin.`);
} else {
  // Anyone can sign up under any address, and only its owner can verify it.
  if (!account.emailVerified) refuse(`${email} is not verified. Open the link sent to it first.`);
  await certify(account.uid, {admin: true});
  console.log(`${email} is now a certified admin. Pull down on Projects in the app to see it.`);
}
