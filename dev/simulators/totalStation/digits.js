export const digits = (value, width) => String(Math.round(Math.abs(value))).padStart(width, '0');

export const signed = (value, width) => `${value < 0 ? '-' : '+'}${digits(value, width)}`;

/** DDDMMSS or GGGgggg, with `extra` more places. */
export const angleDigits = (degrees, gon, extra = 0) => {
  const finer = 10 ** extra;
  if (gon) return digits(Math.round((degrees / 0.9) * 1e4 * finer) % (4e6 * finer), 7 + extra);
  const ticks = Math.round(degrees * 3600 * finer) % (1_296_000 * finer);
  const minutes = Math.floor(ticks / (60 * finer));
  const seconds = digits(ticks % (60 * finer), 2 + extra);
  return `${digits(Math.floor(minutes / 60), 3)}${digits(minutes % 60, 2)}${seconds}`;
};

export const degreesOfDigits = (text) =>
  Number(text.slice(0, 3)) + text.slice(3, 5) / 60 + `${text.slice(5, 7)}.${text.slice(7)}` / 3600;
