import {keepAlive} from '../../../../src/services/sync/cloud/retries.js';

const FIRST_WAIT_MS = 500;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['the network is back', ({setWanted}) => [false, true].forEach(setWanted)],
  ['the server answers again', ({revive}) => revive()],
])('once %s, earlier failures no longer lengthen the wait', (_, recover) => {
  const start = jest.fn(() => () => {});
  const restartsSoon = () => {
    const starts = start.mock.calls.length;
    start.mock.lastCall[0].onError(new Error('unavailable'));
    jest.advanceTimersByTime(FIRST_WAIT_MS);
    return start.mock.calls.length > starts;
  };
  const listener = keepAlive(start, () => {});
  listener.setWanted(true);
  expect([restartsSoon(), restartsSoon()]).toEqual([true, false]);

  recover(listener);

  expect(restartsSoon()).toBe(true);
});
