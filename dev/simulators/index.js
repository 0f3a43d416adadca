import {startBridge} from './bridge.js';
import {startCaster} from './caster/index.js';
import {startReceiver} from './receiver/index.js';
import {startTotalStations} from './totalStation/index.js';
import {createWorld} from './world.js';

/** Each part's controls by name, such as `receiver.set`. */
const commandsOf = (parts) =>
  new Map(
    Object.entries(parts).flatMap(([part, controls]) =>
      Object.entries(controls)
        .filter(([name, control]) => typeof control === 'function' && name !== 'stop')
        .map(([name, control]) => [`${part}.${name}`, control]),
    ),
  );

/**
 * Starts the simulated instruments and caster, and the bridge for a preview served from `origin`.
 * `ports` may name the `receiver`'s and the `caster`'s; otherwise any free ones are taken.
 */
export const startSimulators = async ({origin, ports = {}}) => {
  const world = createWorld();
  const receiver = await startReceiver(world, ports.receiver);
  const caster = await startCaster(world, ports.caster);
  const stations = await startTotalStations(world);

  const devices = [
    {id: 'receiver', name: 'Simulated receiver', transport: 'classic', port: receiver.port},
    {id: 'receiver-ble', name: 'Simulated BLE rover', transport: 'ble', port: receiver.port},
    ...stations.devices.map((device) => ({transport: 'classic', ...device})),
  ];
  const isOpen = (port) =>
    port === receiver.port
      ? receiver.status().inRange
      : [caster, ...devices].some((simulator) => simulator.port === port);

  const parts = {world, receiver, caster, totalStation: stations.controls};
  const status = () => ({
    world: {tip: world.tip(), poleHeightM: world.poleHeightM()},
    receiver: receiver.status(),
    caster: caster.status(),
    totalStation: stations.controls.status(),
  });
  const commands = commandsOf({...parts, all: {status, devices: () => devices}});
  const bridge = await startBridge({origin, isOpen, commands});

  const stop = () => Promise.all([bridge, receiver, caster, stations].map((part) => part.stop()));
  return {...parts, bridgeUrl: bridge.url, stop};
};
