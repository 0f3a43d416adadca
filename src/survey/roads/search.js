/** The index of the last of the sorted `items` whose `station` is at most `station`, or −1. */
export const indexAtStation = (items, station) => {
  let low = -1;
  let high = items.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (Number(items[middle].station) <= station) low = middle;
    else high = middle - 1;
  }
  return low;
};

export const byStation = (a, b) => a.station - b.station;

/** Stations closer than this are shown alike, so they count as one. */
export const SAME_STATION_M = 0.0005;

/** Design files round their figures. Ends that miss each other by less than this still meet. */
export const ROUNDING_M = 0.005;
