import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {pointAtEmulators} from './environment.js';
import {BUILD} from './project.js';

const NOTICE = join(BUILD, 'standing-emulators.json');

/** Lets later test runs find these emulators, for as long as they are up. */
export const announce = async (keep, address) => {
  await writeFile(NOTICE, JSON.stringify(address));
  keep({stop: () => rm(NOTICE, {force: true})});
};

/** Joins the emulators of `npm run emulators` and gives them today's rules. False if none is up. */
export const joinStanding = async () => {
  const content = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  let address, reply;
  try {
    address = JSON.parse(await readFile(NOTICE, 'utf8'));
    const {host, ports, projectId} = address;
    reply = await fetch(
      `http://${host}:${ports.firestore}/emulator/v1/projects/${projectId}:securityRules`,
      {method: 'PUT', body: JSON.stringify({rules: {files: [{content}]}})},
    );
  } catch {
    return false;
  }
  if (!reply.ok) throw new Error(`The emulator refused firestore.rules: ${await reply.text()}`);
  pointAtEmulators(address);
  return true;
};
