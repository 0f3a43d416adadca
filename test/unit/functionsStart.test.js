import {execFileSync} from 'node:child_process';

// In a Node of its own, since the bundle's options use `import.meta`, which Jest cannot run.
const DESCRIBE_BUNDLE = `
  import {build} from 'esbuild';
  import {bundleOptions} from './functions/tools/bundle.js';
  const {metafile} = await build({...bundleOptions, write: false, metafile: true});
  console.log(JSON.stringify(metafile.outputs));`;

test('a function starts without the libraries of the report and the recalculation', () => {
  const outputs = JSON.parse(execFileSync('node', ['--input-type=module', '-e', DESCRIBE_BUNDLE]));
  const loadedWith = (file) => {
    const {inputs = {}, imports = []} = outputs[file] ?? {};
    const atOnce = imports.filter(({kind}) => kind !== 'dynamic-import');
    return [file, ...Object.keys(inputs), ...atOnce.flatMap(({path}) => loadedWith(path))];
  };
  const loaded = loadedWith('functions/build/index.js');

  expect(loaded).toContain('functions/src/report/index.js');
  expect(loaded.filter((name) => /pdfkit|exceljs|proj4|dxf|iconv|i18next/.test(name))).toEqual([]);
});
