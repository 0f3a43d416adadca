const GGA_START = /\$\w\wGGA,([^,]*),/g;

/** Cuts a log before each GGA with a new time. Every byte is kept, the damaged ones too. */
export const burstsOf = (log) => {
  const text = typeof log === 'string' ? log : Buffer.from(log).toString('latin1');
  const cuts = [...text.matchAll(GGA_START)]
    .filter((match, i, all) => i > 0 && (match[1] === '' || match[1] !== all[i - 1][1]))
    .map(({index}) => index);
  if (cuts.length === 0) throw new Error('A log needs GGA sentences of at least two times.');
  return [0, ...cuts].map((start, i) => Buffer.from(text.slice(start, cuts[i]), 'latin1'));
};
