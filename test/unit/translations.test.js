import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import * as en from '../../src/config/translations/en/index.js';
import * as ko from '../../src/config/translations/ko/index.js';

const flatten = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => flatten(child, [...path, key]));

// Korean has one plural form, so a counted string is compared by its `_other`.
const blanksByKey = (language) =>
  Object.fromEntries(
    flatten(language)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [
        key.replace(/_other$/, ''),
        [...new Set(text.match(/{{\w+/g))].sort(),
      ]),
  );

const sources = ['src', 'functions/src'].flatMap((folder) =>
  readdirSync(folder, {recursive: true})
    .filter((file) => /\.jsx?$/.test(file))
    .map((file) => readFileSync(join(folder, file), 'utf8')),
);

test('Korean has every English string, with the same blanks', () => {
  expect(blanksByKey(ko)).toEqual(blanksByKey(en));
});

test('every key that the code spells out has a string', () => {
  const known = blanksByKey(en);
  const used = sources.flatMap((source) =>
    [...source.matchAll(/\b(?:t|Problem|denial|message)\(\s*'(\w+\.[\w.]+)'/g)].map((m) => m[1]),
  );
  expect(used.length).toBeGreaterThan(0);
  expect(used.filter((key) => !(key in known))).toEqual([]);
});
