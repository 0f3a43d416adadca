// A list that grows at its end and is consumed from its start, at a cost that does not depend on
// its length. The head row holds the newest items; each full page becomes a row of its own.

const PAGE_SIZE = 32;
const EMPTY = {start: 0, pages: 0, tail: []};

const pageKey = (key, page) => `${key}#${page}`;
const pageAt = (position) => Math.floor(position / PAGE_SIZE);
const pageKeys = (key, from, to) =>
  Array.from({length: to - from}, (_, i) => pageKey(key, from + i));

/** The transaction must have loaded `key`. */
export const append = (tx, key, item) => {
  const head = tx.get(key) ?? {...EMPTY, tail: []};
  head.tail.push(item);
  if (head.tail.length === PAGE_SIZE) {
    tx.set(pageKey(key, head.pages), head.tail);
    head.pages += 1;
    head.tail = [];
  }
  tx.set(key, head);
};

/** Drops the first `count` items. The transaction must have loaded `key`. */
export const dropFirst = (tx, key, count) => {
  const head = tx.get(key) ?? EMPTY;
  if (count === 0) return;
  const start = head.start + count;
  pageKeys(key, pageAt(head.start), pageAt(start)).forEach((page) => tx.set(page, null));
  tx.set(key, {...head, start});
};

export const readList = async (table, key, limit = Infinity) => {
  const {start, pages, tail} = (await table.read([key]))[0] ?? EMPTY;
  const end = Math.min(pages, pageAt(start + limit) + 1);
  const read = await table.read(pageKeys(key, pageAt(start), end));
  // Outside a transaction, the first pages can be consumed between the two reads.
  const skipped = read[0] === null ? 0 : start % PAGE_SIZE;
  return read
    .flatMap((page) => page ?? [])
    .concat(tail)
    .slice(skipped, skipped + limit);
};
