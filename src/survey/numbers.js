// Plain numbers, for whatever is not a stored coordinate. Those go through decimal.js.

export const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

export const totalOf = (items, valueOf = Number) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const averageOf = (items, valueOf) => totalOf(items, valueOf) / items.length;

/** The middle value, or the upper of two; 0 where there is none. */
export const medianOf = (values) => Float64Array.from(values).sort()[values.length >> 1] ?? 0;

/** `from`, `to`, and the values that cut the way between them into equal `steps`. */
export const evenly = (from, to, steps) =>
  Array.from({length: steps + 1}, (_, i) => from + ((to - from) * i) / steps);

/** `to − from`, or 0 where either is unknown. */
export const changeOrZero = (from, to) => (from == null || to == null ? 0 : to - from);
