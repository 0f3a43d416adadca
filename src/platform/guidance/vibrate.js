/** Takes milliseconds on, off, on… Android's own patterns start with a wait. */
export const createVibrate = (Vibration) => (patternMs) => Vibration.vibrate([0, ...patternMs]);
