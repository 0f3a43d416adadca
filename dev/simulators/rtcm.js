// The simulators' own RTCM 3, written on strings of bits so that it shares nothing with the app's.

const bits = (value, width) =>
  BigInt.asUintN(width, BigInt(value)).toString(2).padStart(width, '0');

const packed = (fields) => {
  const text = fields.map(([value, width]) => bits(value, width)).join('');
  return Buffer.from(text.match(/.{8}/g).map((byte) => parseInt(byte, 2)));
};

const parity = (bytes) => {
  let register = 0;
  for (const byte of bytes) {
    register ^= byte << 16;
    for (let shift = 0; shift < 8; shift += 1) {
      register <<= 1;
      if (register & 0x1000000) register ^= 0x1864cfb;
    }
  }
  return register;
};

const framed = (payload) => {
  const body = Buffer.concat([Buffer.of(0xd3), packed([[payload.length, 16]]), payload]);
  return Buffer.concat([body, packed([[parity(body), 24]])]);
};

/** Message 1005, for a base at Earth-centred coordinates in metres. */
export const stationMessage = ([x, y, z]) => {
  const axis = (metres) => [Math.round(metres * 10_000), 38];
  const spare = [0, 2];
  const header = [
    [1005, 12],
    [1, 12],
    [0b0000001110, 10],
  ];
  return framed(packed([...header, axis(x), spare, axis(y), spare, axis(z)]));
};

/** A well-formed frame of a real message's number and size. Its observations are only `filler`. */
export const observationMessage = (type, size, filler) =>
  framed(
    Buffer.concat([
      packed([
        [type, 12],
        [1, 12],
      ]),
      Buffer.alloc(size - 3, filler),
    ]),
  );

/** Sorts what a receiver is sent into good frames, damaged frames and lines of text. */
export const createInputSorter = (tally) => {
  let held = Buffer.alloc(0);

  const takeFrame = () => {
    const size = held.length < 3 ? Infinity : (held.readUInt16BE(1) & 0x3ff) + 6;
    if (held.length < size) return 0;
    tally[parity(held.subarray(0, size)) === 0 ? 'frame' : 'damaged']();
    return size;
  };

  const takeUbx = () => {
    const size = held.length < 6 ? Infinity : held.readUInt16LE(4) + 8;
    if (held.length < size) return 0;
    tally.ubx(held.subarray(0, size));
    return size;
  };

  const takeLine = () => {
    const end = held.findIndex((byte) => byte === 0x0d || byte === 0x0a);
    if (end > 0) tally.line(held.toString('latin1', 0, end));
    return end + 1;
  };

  return (bytes) => {
    held = Buffer.concat([held, bytes]);
    for (let size = 1; size > 0 && held.length > 0; held = held.subarray(size)) {
      size = ({0xd3: takeFrame, 0xb5: takeUbx}[held[0]] ?? takeLine)();
    }
  };
};
