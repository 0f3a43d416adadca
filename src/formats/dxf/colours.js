import {FOREGROUND} from '../../survey/drawing/model.js';

export const BY_LAYER = -2;
export const BY_BLOCK = -3;

const FOREGROUND_INDEX = 7;
const NAMED = [0xff0000, 0xffff00, 0x00ff00, 0x00ffff, 0x0000ff, 0xff00ff];
const SHADES = [255, 204, 153, 127, 76];
const GREYS = [0x333333, 0x5b5b5b, 0x848484, 0xadadad, 0xd6d6d6, 0xffffff];

/** Indexes 10 to 249 are 24 hues, each in five shades, full and pale by turns. */
const wheelColour = (_, i) => {
  const sixths = Math.floor(i / 10) / 4;
  const value = SHADES[(i % 10) >> 1];
  const saturation = i % 2 ? 0.5 : 1;
  const channel = (phase) => {
    const k = (phase + sixths) % 6;
    return Math.floor(value * (1 - saturation * Math.max(0, Math.min(k, 4 - k, 1))));
  };
  return (channel(5) << 16) | (channel(3) << 8) | channel(1);
};

/** The AutoCAD Color Index. */
const PALETTE = [
  BY_BLOCK,
  ...NAMED,
  FOREGROUND,
  0x808080,
  0xc0c0c0,
  ...Array.from({length: 240}, wheelColour),
  ...GREYS,
];

/** The colour of an entity or layer record. A layer that is off has its index negated. */
export const colourOf = (record) => {
  if (record.has(420)) return record.number(420) & 0xffffff;
  return record.has(62) ? (PALETTE[Math.abs(record.number(62))] ?? BY_LAYER) : BY_LAYER;
};

/** A CAD colour from 1 to 255 as `#RRGGBB`, with the foreground as black; null for any other. */
export const hexOfColourIndex = (index) =>
  index >= 1 && index <= 255
    ? `#${Math.max(0, PALETTE[index]).toString(16).padStart(6, '0').toUpperCase()}`
    : null;

const distance = (a, b) =>
  Math.hypot(...[16, 8, 0].map((shift) => ((a >> shift) & 255) - ((b >> shift) & 255)));

/** The index that looks most like `#RRGGBB`. Black and white both become the foreground. */
export const nearestColourIndex = (hex) => {
  const rgb = parseInt(hex.slice(1), 16);
  if (rgb === 0 || rgb === 0xffffff) return FOREGROUND_INDEX;
  const distances = PALETTE.map((colour) => (colour < 0 ? Infinity : distance(colour, rgb)));
  return distances.indexOf(Math.min(...distances));
};
