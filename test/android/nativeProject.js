import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {reactNative, ROOT} from './tools.js';

const read = (...path) => readFileSync(join(...path), 'utf8');

const permissionsIn = (manifest) =>
  Array.from(
    manifest.matchAll(/<uses-permission[^>]*?"android\.permission\.(\w+)"[^>]*>/g),
    ([tag, name]) => ({
      name,
      removed: tag.includes('tools:node="remove"'),
    }),
  );

const manifestsOf = ({sourceDir}) => {
  const folder = join(sourceDir, 'src/main');
  return readdirSync(folder)
    .filter((name) => name.startsWith('AndroidManifest'))
    .map((name) => read(folder, name));
};

/** Every native dependency is linked, and none brings a permission that nobody has weighed. */
export const checkNativeProject = () => {
  const {dependencies, project} = JSON.parse(reactNative(['config']));
  assert.equal(project.android.applicationId, 'app.tribrach.field');

  const native = Object.keys(JSON.parse(read(ROOT, 'package.json')).dependencies).filter((name) =>
    existsSync(join(ROOT, 'node_modules', name, 'android/src')),
  );
  const own = permissionsIn(read(ROOT, 'android/app/src/main/AndroidManifest.xml'));
  for (const library of native) {
    const android = dependencies[library]?.platforms.android;
    assert.ok(android?.packageInstance, `${library} is not autolinked`);
    for (const {name} of manifestsOf(android).flatMap(permissionsIn)) {
      const weighed = own.some((permission) => permission.name === name);
      assert.ok(weighed, `${library} adds ${name}: keep or remove it in AndroidManifest.xml`);
    }
  }
  return `${native.length} libraries, ${own.filter(({removed}) => !removed).length} permissions`;
};
