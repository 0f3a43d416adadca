import {createStationDevice, expectNear} from '../support/totalStation.js';

const THERE = {n: 970, e: 2040, elev: 53};

let device;
afterEach(() => {
  device.dispose();
  jest.useRealTimers();
});

describe('the live position', () => {
  const position = () => device.live.state.getState().position;
  beforeEach(async () => {
    device = await createStationDevice();
    await device.setUp();
    device.movePole({north: -30, east: 40, up: 3});
    await device.instruments.setActive('ts');
  });

  test('is the last reading for a minute only', async () => {
    jest.useFakeTimers({advanceTimers: true});
    await device.shoot();
    expectNear(position(), THERE);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(position()).toBeNull();
  });

  test('has no elevation once the pole is given another height', async () => {
    await device.shoot();
    await device.session.state.getState().memory.set({targetHeightM: '2.5'});
    expectNear(position(), {n: THERE.n});
    expect(position().elev).toBeNull();
  });

  test('a switch to reflectorless on the instrument takes off the pole and the prism', async () => {
    const {instrument, prefs, live, shoot} = device;
    await prefs.set({tsPrismMm: '-30'});
    instrument.settings.reflectorless = true;
    await expect(shoot()).rejects.toThrow('tsFault.targetChanged');
    expect(live.poleHeight()).toBe('0');
    expect((await shoot()).reading.observation.prismConstantM).toBe('0');
  });
});
