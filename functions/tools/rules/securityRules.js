import {chunkCount, MAX_PACKED_BYTES, MAX_SHARED_FILE_BYTES} from '../../../src/formats/chunks.js';
import {COLLECTIONS} from '../../../src/survey/sync/collections.js';
import {
  ENVELOPE,
  FIXED_FIELDS,
  FORMAT,
  MAX_OP_LENGTH,
  MAX_OPS,
} from '../../../src/survey/sync/envelope.js';
import {DECIMAL_PATTERN, ID_PATTERN} from '../../../src/survey/sync/shape.js';
import {displayNameInput, projectNameInput} from '../../../src/utils/teamInputs.js';

const maxOf = (input) => input.describe().tests.find(({name}) => name === 'max').params.max;

const quoted = (names) => names.map((name) => JSON.stringify(name).replaceAll('"', "'")).join(', ');

const wrappedList = (names, indent) => {
  const lines = quoted(names).match(/\S.{0,84}(?:,|$)/g);
  return `[\n${lines.map((line) => `${indent}  ${line}\n`).join('')}${indent}]`;
};

const CHECKS = {
  text: (value, {max}) => `isText(${value}, ${max})`,
  map: (value, {max}) => `isMap(${value}, ${max})`,
  list: (value, {max}) => `isList(${value}, ${max})`,
  oneOf: (value, {values}) => `${value} in [${quoted(values)}]`,
  id: (value) => `isId(${value})`,
  decimal: (value) => `isDecimal(${value})`,
  integer: (value) => `${value} is int`,
  flag: (value) => `${value} is bool`,
};

const fieldCheck = ([name, field]) => {
  const check = CHECKS[field.type](`d.${name}`, field);
  return field.optional ? `(d.get('${name}', null) == null || ${check})` : check;
};

const ALLOWED_WRITES = {
  owner: `
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());
        allow update: if isMember() && isNextRevision(sent(), resource.data) && isValid(sent());`,
  createOnly: `
        allow create: if isMember() && isFirstRevision(sent(), id) && isValid(sent());`,
};

const writeRules = ({scope, write, fields: declared}) => {
  const fields = {...(scope === 'job' && {jobId: {type: 'id'}}), ...declared};
  const indent = ' '.repeat(12);
  return `${ALLOWED_WRITES[write]}

        function isValid(d) {
          return hasOnly(d, ${wrappedList(Object.keys(fields), indent)})
${indent}&& ${Object.entries(fields).map(fieldCheck).join(`\n${indent}&& `)};
        }`;
};

const collectionRules = ([name, declaration]) => `
      match /${name}/{id} {
        allow read: if isMember();${declaration.write === 'server' ? '' : writeRules(declaration)}
      }
`;

export const securityRules = () => `rules_version = '2';

// Written by \`npm run rules\` from src/survey/records and functions/tools/rules. Do not edit.
// Whatever is not allowed here is denied: every delete, and every write of a role or an invite.
service cloud.firestore {
  match /databases/{database}/documents {
    function uid() { return request.auth.uid; }
    function sent() { return request.resource.data; }
    function isCertified() {
      return request.auth != null && request.auth.token.get('certified', false) == true;
    }

    function isText(value, max) { return value is string && value.size() <= max; }
    function isMap(value, max) { return value is map && value.size() <= max; }
    function isList(value, max) { return value is list && value.size() <= max; }
    function isId(value) { return value.matches('${ID_PATTERN}'); }
    function isDecimal(value) { return value.matches('${DECIMAL_PATTERN}'); }

    function onlyRenames(field, max) {
      return sent().diff(resource.data).affectedKeys().hasOnly([field])
        && isText(sent()[field], max)
        && sent()[field].trim() != '';
    }

    function hasOnly(d, fields) {
      return d.keys().removeAll(fields).hasOnly(${wrappedList([...Object.keys(ENVELOPE), 'syncedAt'], '      ')});
    }

    function isSignedByCaller(d) {
      return d.createdBy == uid()
        && d.updatedBy == uid()
        && d.ops[0].split(':')[0] == uid()
        && d.ops[0].size() <= ${MAX_OP_LENGTH}
        && d.rev is int
        && d.updatedAt is int
        && d.deleted is bool
        && d.formatVersion == ${FORMAT}
        && d.syncedAt == request.time;
    }

    // A compare-and-set: a write that is repeated, late or based on another revision is refused.
    function isNextRevision(d, stored) {
      let kept = stored.ops.size() < ${MAX_OPS} ? stored.ops : stored.ops[0:${MAX_OPS - 1}];
      return isSignedByCaller(d)
        && d.rev == stored.rev + 1
        && d.ops == [d.ops[0]].concat(kept)
        && !(d.ops[0] in stored.ops)
        && !d.diff(stored).affectedKeys().hasAny(${wrappedList(FIXED_FIELDS, '        ')});
    }

    match /users/{userId} {
      allow get: if request.auth != null && uid() == userId;
      allow update: if request.auth != null && uid() == userId && onlyRenames('displayName', ${maxOf(displayNameInput)});
    }

    match /projects/{projectId} {
      allow read: if isCertified() && uid() in resource.data.memberIds;
      allow update: if isMember() && uid() == resource.data.ownerId && onlyRenames('name', ${maxOf(projectNameInput)});

      function isMember() {
        return isCertified()
          && get(/databases/$(database)/documents/projects/$(projectId)/members/$(uid()))
            .data.active == true;
      }

      function isFirstRevision(d, id) {
        return isSignedByCaller(d)
          && d.id == id
          && isId(id)
          && d.projectId == projectId
          && d.createdAt is int
          && d.rev == 1
          && isList(d.ops, 1);
      }

      match /members/{userId} {
        allow read: if isMember();
      }

      match /files/{fileId}/chunks/{index} {
        allow read: if isMember();
        allow create: if isMember()
          && index.matches('0|[1-9][0-9]*')
          && int(index) < ${chunkCount(MAX_SHARED_FILE_BYTES)}
          && sent().keys().hasOnly(['createdBy', 'bytes'])
          && sent().createdBy == uid()
          && sent().bytes is bytes
          && sent().bytes.size() <= ${MAX_PACKED_BYTES};
      }
${[...COLLECTIONS].map(collectionRules).join('')}    }
  }
}
`;
