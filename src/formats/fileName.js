const MAX_STEM = 60;

/** A name that any file system and `file://` address takes as it is, with its extension kept. */
export const safeFileName = (name) => {
  const plain = name
    .normalize('NFC')
    .replace(/[^ -~\u00a0-\u2027\u2070-\uffff]|[\\/:*?"<>|%#]/g, '_');
  const [, stem, extension = ''] = /^(.*?)(\.\w{1,10})?$/.exec(plain);
  const short = Array.from(stem.replace(/^[.\s]+/, '')).slice(0, MAX_STEM);
  return `${short.join('').trim() || 'tribrach'}${extension}`;
};
