// npm run rules writes the security rules and the index settings from the record declarations.
import {writeFileSync} from 'node:fs';
import {indexes} from './rules/indexes.js';
import {securityRules} from './rules/securityRules.js';

writeFileSync(new URL('../../firestore.rules', import.meta.url), securityRules());
writeFileSync(new URL('../../firestore.indexes.json', import.meta.url), indexes());
