// The Auth emulator sends no mail, and lists what it would have sent.
import {emulatorAddress} from '../../emulators/environment.js';

const authOrigin = () => `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;

const lastLink = async (email, requestType) => {
  const url = `${authOrigin()}/emulator/v1/projects/${emulatorAddress().projectId}/oobCodes`;
  const {oobCodes} = await (await fetch(url)).json();
  return oobCodes.findLast((mail) => mail.email === email && mail.requestType === requestType)
    .oobLink;
};

const open = async (link) => {
  const reply = await fetch(link);
  if (!reply.ok) throw new Error(`The link was refused: ${await reply.text()}`);
};

export const openVerificationLink = async (email) => open(await lastLink(email, 'VERIFY_EMAIL'));

export const resetPasswordByLink = async (email, password) => {
  const link = new URL(await lastLink(email, 'PASSWORD_RESET'));
  link.searchParams.set('newPassword', password);
  await open(link);
};
