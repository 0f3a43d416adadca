// One `setMany` is one transaction, but holds under 999 rows. A larger write is first staged as
// pages of a journal. One last row commits it, and only then do its rows go to their places. A
// crash before that row leaves nothing; after it, the next start finishes the work.

const HEAD = 'journal';
const EMPTY = {pages: 0, applied: 0, committed: false};

const pageKey = (index) => `journal/${index}`;

// Neither a key nor JSON holds a raw tab or line feed.
const encodePage = (entries) => entries.map((entry) => entry.join('\t')).join('\n');
const decodePage = (text) => text.split('\n').map((line) => line.split('\t'));

export const openJournal = async (storage) => {
  let head = JSON.parse(await storage.getItem(HEAD)) ?? EMPTY;
  let pages = [];
  for (let index = head.applied; head.committed && index < head.pages; index += 1) {
    pages[index] = decodePage(await storage.getItem(pageKey(index)));
  }
  let unapplied = new Map(pages.flat());

  const advance = async (change, rows) => {
    const next = {...head, ...change};
    await storage.setMany({...rows, [HEAD]: JSON.stringify(next)});
    head = next;
  };

  /** Applies a committed journal, or drops one that is not. Every other write waits for this. */
  const settle = async (onApplied) => {
    while (head.committed && head.applied < head.pages) {
      const page = pages[head.applied];
      const rows = {...Object.fromEntries(page), [pageKey(head.applied)]: ''};
      await advance({applied: head.applied + 1}, rows);
      onApplied?.(head.applied / head.pages);
    }
    if (head.pages === 0) return;
    for (let index = 0; index < head.pages; index += 1) await storage.removeItem(pageKey(index));
    await storage.removeItem(HEAD);
    head = EMPTY;
    pages = [];
    unapplied = new Map();
  };

  const stage = async (page) => {
    await advance({pages: head.pages + 1}, {[pageKey(head.pages)]: encodePage(page)});
    pages.push(page);
  };

  const commit = async () => {
    await advance({committed: true});
    unapplied = new Map(pages.flat());
  };

  /** The text of a row that is committed and not yet in its place, or undefined. */
  const peek = (key) => unapplied.get(key);

  return {stage, commit, settle, peek};
};
