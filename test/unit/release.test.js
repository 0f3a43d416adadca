import manifest from '../../package.json';
import release from '../../src/config/release.json';

// If this fails, run `npm run release`.
test('About shows this version and a licence for every dependency', () => {
  const licensed = release.packages.filter(({licence}) => licence).map(({name}) => name);
  expect(release.version).toBe(manifest.version);
  expect(Object.keys(manifest.dependencies).filter((name) => !licensed.includes(name))).toEqual([]);
});
