// What does the app make of a file?
//   npm run -s inspect -- read FILE [--columns PENZ]
//   npm run -s inspect -- read FILE --as codes|landxml    a CSV of codes, or of a road
//   npm run -s inspect -- solve FILE        FILE holds {op, inputs: [...]}
import {readFileSync} from 'node:fs';
import {parseArgs} from 'node:util';
import {createI18n} from '../../src/config/i18n.js';
import {detectFormat} from '../../src/formats/detect.js';
import {describeError} from '../../src/utils/describeError.js';
import * as codes from './codes.js';
import * as drawings from './drawings.js';
import * as frames from './frames.js';
import * as gnss from './gnss.js';
import * as points from './points.js';
import * as roads from './roads.js';
import * as totalStation from './totalStation.js';

const AREAS = [codes, drawings, frames, gnss, points, roads, totalStation];
const readers = Object.assign({}, ...AREAS.map((area) => area.readers));
const solvers = Object.assign({}, ...AREAS.map((area) => area.solvers));

const COMMANDS = {
  read: (file, options) => {
    const bytes = new Uint8Array(readFileSync(file));
    return readers[options.as ?? detectFormat(bytes)](bytes, options);
  },
  solve: (file) => {
    const {op, inputs} = JSON.parse(readFileSync(file, 'utf8'));
    return inputs.map((input) => solvers[op](input));
  },
};

const {values, positionals} = parseArgs({
  options: {columns: {type: 'string'}, as: {type: 'string'}},
  allowPositionals: true,
});
const [command, file] = positionals;

if (!COMMANDS[command] || !file) {
  console.error('Usage: npm run inspect -- read FILE [--columns PENZ] [--as KIND] | solve FILE');
  process.exit(2);
}

try {
  console.log(JSON.stringify(await COMMANDS[command](file, values)));
} catch (error) {
  console.error(describeError(createI18n('en').t, error));
  process.exitCode = 1;
}
