import {createCloudService} from './cloudService.js';
import {codeServices} from './codes/index.js';
import {exchangeServices} from './exchange/index.js';
import {frameServices} from './frames/index.js';
import {instrumentServices} from './instruments/index.js';
import {measureServices} from './measure/index.js';
import {createNetworkService} from './networkService.js';
import {planServices} from './plan/index.js';
import {pointServices} from './points/index.js';
import {loadPreferences} from './preferencesService.js';
import {reportServices} from './reports/index.js';
import {stakeoutServices} from './stakeout/index.js';
import {syncServices} from './sync/index.js';
import {accountServices, teamServices} from './team/index.js';
import {totalStationServices} from './totalStation/index.js';

/** Builds each named service in turn, handing it all that were built before it. */
const assemble = async (base, factories) => {
  const services = {...base};
  const built = [];
  for (const [name, create] of Object.entries(factories)) {
    services[name] = await create(services);
    built.unshift(services[name]);
  }
  services.dispose = () => Promise.all(built.map((service) => service.dispose?.()));
  return services;
};

/** What lives as long as the app does. */
export const createDeviceServices = (platform) =>
  assemble(
    {platform},
    {
      settings: () => loadPreferences(platform.openStorage('device')),
      network: createNetworkService,
      cloud: createCloudService,
      ...accountServices,
    },
  );

/** What belongs to one signed-in account. Two accounts on a device share none of it. */
export const createUserServices = (deviceServices, uid) =>
  assemble(
    {...deviceServices, uid},
    {
      storage: ({platform}) => platform.openStorage(`account-${uid}`),
      prefs: ({storage}) => loadPreferences(storage),
      ...syncServices,
      ...teamServices,
      ...frameServices,
      ...pointServices,
      ...instrumentServices,
      ...totalStationServices,
      ...measureServices,
      ...codeServices,
      ...exchangeServices,
      ...planServices,
      ...stakeoutServices,
      ...reportServices,
    },
  );
