/** A copy of `value` in which each id of another record, at any depth, follows `newIds`. */
export const relinked = (value, newIds) => {
  if (value === null || typeof value !== 'object') return value;
  if (Array.isArray(value)) return value.map((item) => relinked(item, newIds));
  const copy = {...value};
  for (const key in copy) {
    const held = copy[key];
    if (typeof held === 'object') copy[key] = relinked(held, newIds);
    else if (key === 'id' || key.endsWith('Id')) copy[key] = newIds.get(held) ?? held;
  }
  return copy;
};

/** A setup with `replace(place)` in the stead of its station and of each target. */
export const withPlaces = (setup, replace) => {
  const retarget = (sight) => (sight.target ? {...sight, target: replace(sight.target)} : sight);
  return {
    ...setup,
    station: setup.station ? replace(setup.station) : null,
    sights: setup.sights.map(retarget),
    checks: setup.checks?.map(retarget) ?? null,
  };
};
