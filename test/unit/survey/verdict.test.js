import fc from 'fast-check';
import {
  acknowledged,
  newRow,
  nextToSend,
  rowOn,
  withEdit,
  withServerCopy,
} from '../../../src/survey/sync/edits.js';
import {firstRevision, follows, nextRevision} from '../../../src/survey/sync/envelope.js';
import {reconciled} from '../../../src/survey/sync/verdict.js';
import {newJob, newPoint} from '../support/records.js';

let serial = 0;
const edit = (by, at, patch) => ({op: `${by}:${(serial += 1)}`, by, at, patch});

const BASE = firstRevision(
  {...newPoint('job', 'P1', {solution: 'float'}).create, id: 'point', projectId: 'site'},
  edit('crew', 0),
);

const judge = (mine, theirs) =>
  reconciled({...rowOn('points', BASE, mine), server: theirs.reduce(nextRevision, BASE)});

const ownNotes = (count) => Array.from({length: count}, (_, i) => edit('crew', 1, {note: `${i}`}));

test("another user's edit is a conflict even under a later one of the user's own", () => {
  const theirs = [edit('lead', 1, {code: 'L'}), ...ownNotes(1)];
  expect(judge([edit('crew', 9, {name: 'X'})], theirs).row.hold).toEqual({conflict: true});
});

test('a base that has dropped off the operations counts as a conflict', () => {
  const mine = [edit('crew', 9, {name: 'X'})];
  expect(judge(mine, ownNotes(19)).row.hold).toBeUndefined();
  expect(judge(mine, ownNotes(20)).row.hold).toEqual({conflict: true});
});

test('a creation whose answer was lost has landed, however often the point was edited since', () => {
  const server = ownNotes(25).reduce(nextRevision, BASE);
  expect(reconciled({...newRow('points', BASE), server}).row).toEqual(rowOn('points', server));
});

test('the same values from another user are no conflict', () => {
  const {row} = judge([edit('crew', 1, {deleted: true})], [edit('lead', 2, {deleted: true})]);
  expect(row).toEqual({collection: 'points', record: expect.objectContaining({updatedBy: 'lead'})});
});

test("one user's edits of different fields both stand, and the coordinates are derived anew", () => {
  const {row} = judge([edit('crew', 1, {name: 'X'})], [edit('crew', 2, {elev: '11'})]);
  expect(nextToSend(row)).toMatchObject({name: 'X', elev: '11', frameTag: '', rev: 3});
});

test('a float reading that wins is not labelled with the fixed solution that it beat', () => {
  const mine = [edit('crew', 2, {observation: {lat: '2'}})];
  const {row, replaced} = judge(mine, [
    edit('crew', 1, {observation: {lat: '1'}, solution: 'fixed'}),
  ]);
  expect(row.record).toMatchObject({observation: {lat: '2'}, solution: 'float'});
  expect(replaced).toMatchObject([{solution: 'fixed'}]);
});

describe('an edit of a job that loses one field to a later edit', () => {
  const job = firstRevision({...newJob('site').create, id: 'job'}, edit('crew', 0));
  const localized = {frameId: 'mine', crsId: 'UTM-52N', localization: {dH: '0.3'}};
  const outcome = (theirs) => {
    const row = rowOn('jobs', job, [edit('crew', 1, {...localized, name: 'Mine'})]);
    return reconciled({...row, server: nextRevision(job, theirs)}).row.record;
  };

  test('keeps its localization when only the name is beaten', () => {
    const name = 'Theirs';
    expect(outcome(edit('lead', 2, {name}))).toMatchObject({...localized, name});
  });

  test('leaves no part of its frame in the frame that beat it', () => {
    const frame = {frameId: 'tablet', crsId: 'UTM-51N', localization: null};
    expect(outcome(edit('crew', 2, frame))).toMatchObject({...frame, name: 'Mine'});
  });
});

test('a record of another project with the same id replaces nothing', () => {
  const foreign = {...BASE, projectId: 'other', rev: 9};
  expect(withServerCopy('points', rowOn('points', BASE), foreign)).toBeNull();
});

test('later edits never change what was sent, and the revisions chain to what the user sees', () => {
  const property = (steps) => {
    let row = newRow('points', BASE);
    let stored = null;
    const land = () => {
      const sent = nextToSend(row);
      expect(stored ? follows(sent, stored, 'crew') : sent.rev === 1).toBe(true);
      stored = sent;
      row = acknowledged(row);
    };
    for (const code of steps) {
      const frozen = row.edits && nextToSend(row);
      if (code !== null) row = withEdit(row, edit('crew', 1, {code}));
      if (frozen) expect(nextToSend(row)).toEqual(frozen);
      if (frozen && code === null) land();
    }
    const seen = row.record;
    while (row.edits) land();
    expect(stored).toEqual(seen);
  };
  fc.assert(
    fc.property(
      fc.array(fc.option(fc.string(), {freq: 3}), {maxLength: 50, size: 'max'}),
      property,
    ),
  );
});
