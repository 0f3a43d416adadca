import {once} from 'node:events';
import {WebSocket} from 'ws';
import {startSimulators} from '../../../../dev/simulators/index.js';
import {serveLoopback} from '../../../../dev/simulators/loopback.js';

const ORIGIN = 'http://preview.test';

let sim;
beforeAll(async () => {
  sim = await startSimulators({origin: ORIGIN});
});
afterAll(() => sim.stop());

const firstMessage = (path, origin) =>
  once(new WebSocket(sim.bridgeUrl + path, {origin}), 'message');

test('the bridge carries the receiver to its own page', async () => {
  expect(String(await firstMessage(`/port/${sim.receiver.port}`, ORIGIN))).toContain('$GNGGA');
});

test.each(['http://other.test', undefined])('the bridge refuses a page from %s', async (origin) => {
  await expect(firstMessage('/control', origin)).rejects.toThrow('401');
  await expect(firstMessage(`/port/${sim.receiver.port}`, origin)).rejects.toThrow('401');
});

test('the bridge reaches no port but a simulator’s', async () => {
  const onConnection = jest.fn();
  const bystander = await serveLoopback(onConnection);
  await expect(firstMessage(`/port/${bystander.port}`, ORIGIN)).rejects.toThrow('401');
  await bystander.stop();
  expect(onConnection).not.toHaveBeenCalled();
});
