import fc from 'fast-check';
import {gga, gst} from '../../../dev/simulators/receiver/sentences.js';
import {createTestDevice} from './device.js';

export const NOON_MS = Date.UTC(2026, 4, 20, 12);

export const ROVER = {id: '00:11:22:33:44:55', name: 'Rover', transport: 'classic'};

const USUAL_FIX = {
  lat: 37.5,
  lon: 127,
  h: 52,
  quality: 4,
  satellites: 18,
  hdop: 0.7,
  ageS: 1,
  hPrecM: 0.01,
  vPrecM: 0.02,
};

const fixAt = (second, fix) => ({
  ...USUAL_FIX,
  timeMs: NOON_MS + Math.round(second * 1000),
  ...fix,
});

/** The simulator's sentences for some seconds after noon. */
export const ggaAt = (second, fix) => gga(fixAt(second, fix));
export const gstAt = (second, fix) => gst(fixAt(second, fix));
export const epochAt = (second, fix) => ggaAt(second, fix) + gstAt(second, fix);

export const bytesOf = (...parts) =>
  new Uint8Array(Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))));

export const textOf = (parts) => Buffer.concat(parts).toString('latin1');

/** Every way to cut `bytes` into packets. */
export const packetsOf = (bytes) =>
  fc.array(fc.nat(bytes.length), {maxLength: 40}).map((places) => {
    const cuts = [0, ...places.sort((a, b) => a - b)];
    return cuts.map((start, i) => bytes.slice(start, cuts[i + 1]));
  });

/** An `open` for links whose far end the test plays. `ends` has one for each time it was opened. */
const createWire = () => {
  const wire = {ends: [], attempts: 0, reachable: true, writeMs: 0};
  wire.open = async (address, {onData, onClose}) => {
    wire.attempts += 1;
    if (!wire.reachable) throw new Error('Unreachable');
    const end = {address, received: [], closed: false, hangUp: onClose};
    end.send = (...parts) => onData(bytesOf(...parts));
    wire.ends.push(end);
    wire.end = end;
    const write = async (bytes) => {
      end.received.push(bytes);
      if (wire.writeMs) await new Promise((resolve) => setTimeout(resolve, wire.writeMs));
    };
    return {write, close: () => (end.closed = true)};
  };
  return wire;
};

/** A test device, with the far ends of its instrument link, its caster link and its keystore. */
export const createRig = async () => {
  const [receiver, caster] = [createWire(), createWire()];
  const keystore = new Map();
  const foregroundService = {start: jest.fn(), stop: jest.fn()};
  const secrets = {
    get: async (name) => keystore.get(name) ?? null,
    set: async (name, secret) => keystore.set(name, secret),
    remove: async (name) => keystore.delete(name),
  };
  const links = {classic: receiver.open, ble: receiver.open};
  const platform = {links, openCaster: caster.open, secrets, foregroundService};
  return {
    device: await createTestDevice({platform}),
    receiver,
    caster,
    keystore,
    foregroundService,
  };
};

export const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
