const FIELD_LENGTH = 16;

/** Text as an instrument takes it: 16 printable ASCII characters with no space. */
export const instrumentText = (text) => text.replace(/[^!-~]/g, '_').slice(0, FIELD_LENGTH);

/**
 * Gives `nameOf(name)` for these points, and the `renamed: [{from, to}]`. A name that fits stays.
 * One that does not never becomes another point's, or the wrong point would be staked.
 */
export const instrumentNames = (points, fit = instrumentText) => {
  const taken = new Set(points.map(({name}) => name).filter((name) => fit(name) === name));
  const replacements = new Map();
  let counter = 0;
  for (const {name} of points) {
    if (fit(name) === name || replacements.has(name)) continue;
    let candidate = fit(name);
    while (taken.has(candidate)) {
      counter += 1;
      const suffix = `_${counter}`;
      candidate = fit(name).slice(0, FIELD_LENGTH - suffix.length) + suffix;
    }
    taken.add(candidate);
    replacements.set(name, candidate);
  }
  return {
    nameOf: (name) => replacements.get(name) ?? name,
    renamed: Array.from(replacements, ([from, to]) => ({from, to})),
  };
};
