import getPort from 'get-port';
import {startEmulators} from '../test/emulators/start.js';
import {LOGINS, PASSWORD} from './demo/logins.js';
import {seedDemo} from './demo/seed.js';
import {runWithServers, untilInterrupted} from './lifetime.js';
import {originOf, serveLive} from './preview/serve.js';
import {startSimulators} from './simulators/index.js';

const portNear = (port) => getPort({port, host: '127.0.0.1'});

// The Auth emulator sends no mail. It logs the link that a mail would hold.
const showMailLinks = (output) =>
  String(output)
    .match(/To (verify|reset) .*/g)
    ?.forEach((line) => console.log(line));

const welcome = (origin, {receiver, caster}) => `
Tribrach is at ${origin}

Sign in with the password ${PASSWORD} as:
${LOGINS.map(({email, about}) => `  ${email.padEnd(24)}${about}`).join('\n')}

Receiver  "Simulated receiver", or TCP 127.0.0.1:${receiver.port}
Caster    ${caster.host}:${caster.port}, mountpoint ${caster.mountpoint}, user ${caster.username}, password ${caster.password}

Each run starts afresh. Ctrl-C stops everything.`;

await runWithServers(async (keep) => {
  console.log('Starting the Firebase emulators…');
  const emulators = await startEmulators(keep, {watch: true, onOutput: showMailLinks});
  console.log('Seeding the demo project…');
  await seedDemo();

  const port = await portNear(5173);
  const origin = originOf(port);
  const ports = {receiver: await portNear(9001), caster: await portNear(2101)};
  const sim = keep(await startSimulators({origin, ports}));
  keep(await serveLive(port, {runId: `run${Date.now()}`, emulators, bridgeUrl: sim.bridgeUrl}));

  console.log(welcome(origin, sim));
  await untilInterrupted();
});
