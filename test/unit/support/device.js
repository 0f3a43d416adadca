import {createStore} from 'zustand/vanilla';
import {createCloudService} from '../../../src/services/cloudService.js';
import {createUserServices} from '../../../src/services/createServices.js';
import {loadPreferences} from '../../../src/services/preferencesService.js';
import {createMemoryDisk} from './memoryDisk.js';

/**
 * The real services of a signed-in, certified user on a phone in airplane mode. `platform` adds
 * adapters. The result also has `disk`, and `restart()`, which resolves to the next run's services.
 */
export const createTestDevice = async (options = {}) => {
  const {uid = 'crew-a', disk = createMemoryDisk(), platform: adapters} = options;
  const platform = {locale: 'en', firebase: {}, keepAwake: () => {}, ...disk.mount(), ...adapters};
  const network = {state: createStore(() => ({online: false}))};
  const user = {
    uid,
    email: `${uid}@example.test`,
    displayName: 'Crew A',
    emailVerified: true,
    certified: true,
    admin: false,
  };
  const device = {
    platform,
    network,
    settings: await loadPreferences(platform.openStorage('device')),
    cloud: createCloudService({platform, network}),
    account: {state: createStore(() => ({user, unreachable: false})), refresh: async () => {}},
  };
  const services = await createUserServices(device, uid);
  const restart = () => {
    services.dispose();
    return createTestDevice({...options, disk});
  };
  return Object.assign(services, {disk, restart});
};
