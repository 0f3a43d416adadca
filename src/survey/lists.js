/** What a Map or WeakMap holds under `key`, which `create(key)` makes the first time. */
export const entryOf = (map, key, create) => {
  if (!map.has(key)) map.set(key, create(key));
  return map.get(key);
};

const emptyList = () => [];

/** A Map from each key to its items, in the order in which the keys first come. */
export const groupBy = (items, keyOf) => {
  const groups = new Map();
  for (const item of items) entryOf(groups, keyOf(item), emptyList).push(item);
  return groups;
};

/** The lists of `groupBy`, without their keys. */
export const grouped = (items, keyOf) => [...groupBy(items, keyOf).values()];

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** The `[from, to]` of each side of a line. */
export const segmentsOf = ({vertices, closed}) =>
  (closed ? vertices : vertices.slice(0, -1)).map((from, i) => [
    from,
    vertices[(i + 1) % vertices.length],
  ]);
