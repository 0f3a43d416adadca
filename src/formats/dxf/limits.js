export const MAX_DXF_MEGABYTES = 20;
export const MAX_DXF_BYTES = MAX_DXF_MEGABYTES * 2 ** 20;

/** With its blocks placed and its curves traced. This many take 64 MB. */
export const MAX_VERTICES = 2_000_000;

export const MAX_BLOCK_DEPTH = 32;

/** A thousand times the Earth's girth in millimetres. Anything further out is damage. */
export const MAX_COORDINATE = 4e13;

/** NaN stands for any number that cannot be right, and gets its entity skipped. */
export const soundOrNaN = (number) => (Math.abs(number) < MAX_COORDINATE ? number : NaN);
