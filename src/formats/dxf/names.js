// Names are still undecoded bytes here. Only ASCII may be trimmed or folded, or the second byte of
// a Hangul syllable would be taken for a space or a letter.

const trimName = (raw) => /[^ \t\r](?:.*[^ \t\r])?/.exec(raw)?.[0] ?? '';

/** Layer and block names match whatever their letter case. */
export const nameKey = (raw) => trimName(raw).replace(/[a-z]+/g, (word) => word.toUpperCase());

/** A lookup by name that makes each entry on first use, so a name may come before its definition. */
export const createNameTable = (create) => {
  const byKey = new Map();
  const bySpelling = new Map();
  const enter = (raw) => {
    const key = nameKey(raw);
    if (!byKey.has(key)) byKey.set(key, create(trimName(raw)));
    bySpelling.set(raw, byKey.get(key));
    return byKey.get(key);
  };
  return (raw) => bySpelling.get(raw) ?? enter(raw);
};
