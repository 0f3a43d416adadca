import {CLOCK_KEY} from './store/keys.js';

const TOLERANCE_MS = 2000;
const FRESH_FOR_MS = 60_000;
const TIMEOUT_MS = 15_000;

/** The server's time, as far as this device knows it. */
export const createClockService = async ({platform, ledger, cloud}) => {
  const {now: deviceNow = () => Date.now()} = platform;
  let known = (await ledger.get(CLOCK_KEY)) ?? {offsetMs: 0, serverTime: 0};
  let asking = null;
  let askedAt = null;

  const ask = async () => {
    const sentAt = deviceNow();
    const {serverTime} = await cloud.call('serverTime', {}, {timeout: TIMEOUT_MS});
    const least = serverTime - deviceNow();
    const most = serverTime - sentAt;
    // An offset that still fits is kept, so that a slow answer never reorders two shots.
    const fits = known.offsetMs >= least - TOLERANCE_MS && known.offsetMs <= most + TOLERANCE_MS;
    known = {offsetMs: fits ? known.offsetMs : least, serverTime};
    await ledger.set(CLOCK_KEY, known);
  };

  /** A time that the server has passed: a recent one if it answers, else the last that it gave. */
  const serverTime = async () => {
    if (!asking || Math.abs(deviceNow() - askedAt) > FRESH_FOR_MS) {
      askedAt = deviceNow();
      asking = ask().catch(() => {
        asking = null;
      });
    }
    await asking;
    return known.serverTime;
  };

  return {serverTime, now: () => deviceNow() + known.offsetMs};
};
