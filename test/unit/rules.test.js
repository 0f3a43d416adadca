import {readFileSync} from 'node:fs';
import {indexes} from '../../functions/tools/rules/indexes.js';
import {securityRules} from '../../functions/tools/rules/securityRules.js';

test.each([
  ['firestore.rules', securityRules],
  ['firestore.indexes.json', indexes],
])('%s is what `npm run rules` writes', (file, generate) => {
  expect(readFileSync(file, 'utf8')).toBe(generate());
});
