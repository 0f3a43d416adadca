import {randomUUID} from 'node:crypto';
import {signInWithEmailAndPassword} from 'firebase/auth';
import {terminate} from 'firebase/firestore';
import {createDeviceServices, createUserServices} from '../../../src/services/createServices.js';
import {redial} from '../../../src/services/sync/cloud/remote.js';
import {connectToEmulators} from '../../emulators/client.js';
import {emulatorAddress} from '../../emulators/environment.js';
import {createMemoryDisk} from '../../unit/support/memoryDisk.js';
import {onGarbledStream} from './garbling.js';
import {startRelay} from './relay.js';

const running = new Set();

onGarbledStream(() => running.forEach(({reconnect}) => reconnect()));

/** Ends every device of this test file. */
export const stopDevices = () => Promise.all([...running].map(({kill}) => kill()));

/**
 * The real services of `account` on a phone that talks to the emulators. The result also has
 * `disk`, `relay` (if `relayed`), `setOnline(online)`, `kill()`, after which nothing more is
 * written, and `restart(options)`, which kills it and resolves to the next run's services.
 */
export const createCloudDevice = async (account, options = {}) => {
  const {disk = createMemoryDisk(), clockErrorMs = 0, relayed, platform: adapters} = options;
  let {online = true} = options;
  const address = emulatorAddress();
  const relay = relayed ? await startRelay(address.host, address.ports.firestore) : null;
  const ports = {...address.ports, ...(relay && {firestore: relay.port})};
  const firebase = connectToEmulators({...address, ports}, randomUUID());
  await signInWithEmailAndPassword(firebase.auth, account.email, account.password);

  let tellNetwork;
  let alive = true;
  const device = await createDeviceServices({
    locale: 'en',
    firebase,
    now: () => Date.now() + clockErrorMs,
    keepAwake: () => {},
    watchNetwork: (onChange) => {
      tellNetwork = onChange;
      onChange(online);
    },
    ...disk.mount(() => {
      if (!alive) throw new Error('The app was killed');
    }),
    ...adapters,
  });
  if (!device.account.state.getState().user) await device.account.signIn(account);
  const services = await createUserServices(device, account.uid);

  const setOnline = async (value) => {
    online = value;
    tellNetwork(online);
  };

  const kill = async () => {
    if (!running.delete(run)) return;
    alive = false;
    services.dispose();
    device.dispose();
    // Deleting the app in the middle of a token refresh would leave a 30 s timer of Auth's running.
    await Promise.all([terminate(firebase.db), relay?.stop()]);
    await firebase.auth.signOut();
  };
  const run = {kill, reconnect: () => online && redial(firebase.db)};
  running.add(run);

  const restart = async (changed) => {
    await kill();
    return createCloudDevice(account, {...options, disk, online, ...changed});
  };

  return Object.assign(services, {disk, relay, setOnline, kill, restart});
};
