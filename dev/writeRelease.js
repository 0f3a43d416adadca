// Writes what the About screen shows: the app's version, and the licence of every package that
// its dependencies bring in. Run it after a change to either.
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {format, resolveConfig} from 'prettier';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT = join(ROOT, 'src/config/release.json');

const manifestIn = (folder) => JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

const locate = (name, from) =>
  createRequire(join(from, 'package.json'))
    // The slash keeps a package such as `buffer` from being taken for Node's own module.
    .resolve.paths(`${name}/`)
    .map((modules) => join(modules, name))
    .find((folder) => existsSync(folder));

/** The folder of each package that the app depends on, however indirectly, by name. */
const findDependencies = () => {
  const folders = new Map();
  const queue = [ROOT];
  for (const parent of queue) {
    for (const name of Object.keys(manifestIn(parent).dependencies ?? {})) {
      const folder = locate(name, parent);
      if (!queue.includes(folder)) queue.push(folder);
      // Firebase's parts are listed as one, under the licence that they share.
      if (!folders.has(name) && !name.startsWith('@firebase/')) folders.set(name, folder);
    }
  }
  return folders;
};

const licenceParagraphs = (folder) =>
  readdirSync(folder, {withFileTypes: true})
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .flatMap(({name}) => readFileSync(join(folder, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .filter(Boolean);

// Most licences differ only in their copyright line, so each paragraph is kept once.
const indexes = new Map();
const indexOf = (paragraph) => {
  if (!indexes.has(paragraph)) indexes.set(paragraph, indexes.size);
  return indexes.get(paragraph);
};

const folders = findDependencies();
const packages = [...folders.keys()].sort().map((name) => {
  const {license, licenses} = manifestIn(folders.get(name));
  const paragraphs = licenceParagraphs(folders.get(name)).map(indexOf);
  return {name, licence: license ?? licenses?.[0].type ?? null, paragraphs};
});

// The Apache licence asks for a copy and names no holder, so one package's text serves the rest.
const apache = packages.filter(({licence}) => licence === 'Apache-2.0');
const apacheText = apache.find(({paragraphs}) => paragraphs.length > 0).paragraphs;
for (const entry of apache) {
  if (entry.paragraphs.length === 0) entry.paragraphs = apacheText;
}

const release = {version: manifestIn(ROOT).version, packages, paragraphs: [...indexes.keys()]};
const style = {...(await resolveConfig(OUTPUT)), filepath: OUTPUT};
writeFileSync(OUTPUT, await format(JSON.stringify(release), style));
console.log(`Wrote the licences of ${packages.length} packages.`);
