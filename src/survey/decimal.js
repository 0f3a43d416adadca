import BaseDecimal from 'decimal.js';

/** 30 digits hold the square of a UTM northing in micrometres, as least squares needs. */
export const Decimal = BaseDecimal.clone({
  precision: 30,
  rounding: BaseDecimal.ROUND_HALF_UP,
  toExpNeg: -30,
  toExpPos: 30,
});

export const dec = (value) => (value instanceof Decimal ? value : new Decimal(value));

const storedTo = (places) => (value) => {
  if (value == null) return null;
  const exact = dec(value);
  return (exact.decimalPlaces() > places ? exact.toDecimalPlaces(places) : exact).toString();
};

const toMicrometres = storedTo(6);

/** Up to 15 digits come back from a double as they went in, and files hold little else. */
const FITS_A_DOUBLE = /^-?\d{1,9}(?:\.\d{0,6})?$/;

/** The stored form of a length: a decimal string to the micrometre. Null stays null. */
export const storedMetres = (value) =>
  typeof value === 'string' && FITS_A_DOUBLE.test(value) ? String(+value) : toMicrometres(value);

/** The stored form of an angle in degrees; 1e-12° is 0.1 µm on the ground. Null stays null. */
export const storedDegrees = storedTo(12);

/** `a − b`, or null where either is unknown. */
export const difference = (a, b) => (a == null || b == null ? null : dec(a).minus(b));

/** `height + byM`, or null where the height is unknown. */
export const raised = (height, byM) => (height == null ? null : dec(height).plus(byM ?? 0));

export const sum = (values) => values.reduce((total, value) => total.plus(value), dec(0));

export const mean = (values) => sum(values).div(values.length);
