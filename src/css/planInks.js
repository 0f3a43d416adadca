import {FOREGROUND} from '../survey/drawing/model.js';

/** Thin lines need more contrast on a dark ground than on a light one. */
const LEAST_CONTRAST = {light: 4.5, dark: 6.5};

const channelsOf = (rgb) => [rgb >> 16, (rgb >> 8) & 255, rgb & 255];

const fromHex = (hex) => parseInt(hex.slice(1), 16);

const toHex = (channels) =>
  `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;

/** WCAG's relative luminance, plus the 0.05 that its contrast ratio adds. */
const brightness = (channels) => {
  const [red, green, blue] = channels.map((value) =>
    value <= 10 ? value / 3294.6 : ((value / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
};

/** CAD's yellow vanishes on white and its blue on black, so each is shaded until it can be read. */
const readable = (rgb, {dark, colors}) => {
  const ground = brightness(channelsOf(fromHex(colors.page)));
  const towards = dark ? 255 : 0;
  for (let share = 0; share < 1; share += 0.05) {
    const mixed = channelsOf(rgb).map((value) => Math.round(value + (towards - value) * share));
    const ratio = brightness(mixed) / ground;
    if (Math.max(ratio, 1 / ratio) >= LEAST_CONTRAST[dark ? 'dark' : 'light']) return toHex(mixed);
  }
  return colors.text;
};

/** The colour that a sketch's ink takes in a theme. */
export const inkColour = (ink, theme) => {
  if (ink === 'grid') return theme.colors.border;
  if (typeof ink === 'number' && ink !== FOREGROUND) return readable(ink, theme);
  if (/^#[\da-f]{6}$/i.test(ink)) return readable(fromHex(ink), theme);
  return theme.tones[ink]?.text ?? theme.colors.text;
};
