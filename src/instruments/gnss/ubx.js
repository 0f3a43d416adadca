const SYNC = [0xb5, 0x62];
const CFG_VALSET = [0x06, 0x8a];
const IN_RAM_ONLY = [0x00, 0x01, 0x00, 0x00];

const KEYS = {
  timeMode: 0x20030001,
  highPrecision: 0x10930006,
  periodMs: 0x30210001,
  elevationMask: 0x201100a4,
};

// The keys for UART1. Each other port's key lies a fixed step from it.
const OUTPUT = {
  GGA: 0x209100bb,
  GST: 0x209100d4,
  GSA: 0x209100c0,
  GSV: 0x209100c5,
  RMC: 0x209100ac,
};
const PORT_STEPS = {UART1: 0, UART2: 1, USB: 2, I2C: -1};

export const UBLOX_PORTS = Object.keys(PORT_STEPS);

const littleEndian = (value, size) =>
  Array.from({length: size}, (_, i) => (value >>> (8 * i)) & 0xff);

/** A key's top digit gives the size of its value: 3 is two bytes, and 1 and 2 are one. */
const item = ([key, value]) => [
  ...littleEndian(key, 4),
  ...littleEndian(value, key >>> 28 === 3 ? 2 : 1),
];

const frame = (message, payload) => {
  const body = [...message, ...littleEndian(payload.length, 2), ...payload];
  let a = 0;
  let b = 0;
  for (const byte of body) {
    a = (a + byte) & 0xff;
    b = (b + a) & 0xff;
  }
  return Uint8Array.from([...SYNC, ...body, a, b]);
};

/** One UBX frame that makes a ZED-F9P a rover with high-precision NMEA, until it is switched off. */
export const ubloxRoverFrame = ({port, rateHz, elevationMaskDeg, skyPeriodS}) => {
  const outputs = Object.entries(OUTPUT).map(([type, key]) => [
    key + PORT_STEPS[port],
    type === 'GSV' ? skyPeriodS * rateHz : 1,
  ]);
  const items = [
    [KEYS.timeMode, 0],
    [KEYS.highPrecision, 1],
    [KEYS.periodMs, 1000 / rateHz],
    [KEYS.elevationMask, elevationMaskDeg],
    ...outputs,
  ];
  return frame(CFG_VALSET, [...IN_RAM_ONLY, ...items.flatMap(item)]);
};
