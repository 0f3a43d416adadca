/** The most records that a device sends at once. */
export const MAX_WRITES = 250;

/** Cuts `items` into runs of at most `count` items and, unless one alone is heavier, `weight`. */
export function* batches(items, {count, weight = Infinity, weigh = () => 0}) {
  let batch = [];
  let total = 0;
  for (const item of items) {
    const added = weigh(item);
    if (batch.length === count || (batch.length > 0 && total + added > weight)) {
      yield batch;
      batch = [];
      total = 0;
    }
    batch.push(item);
    total += added;
  }
  if (batch.length > 0) yield batch;
}
