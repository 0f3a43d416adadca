import fc from 'fast-check';
import iconv from 'iconv-lite';
import {readCodeTable, writeCodeTable} from '../../../src/formats/csv/codeTable.js';
import {STARTER_CODES} from '../../../src/survey/codes/starterCodes.js';
import {Problem} from '../../../src/survey/problem.js';
import {runToEnd} from '../../../src/survey/slices.js';

const outcomeOf = (content) => {
  try {
    return runToEnd(readCodeTable(Buffer.from(content)));
  } catch (error) {
    return error;
  }
};

const WALL = {
  code: 'RW',
  description: '보강토 옹벽',
  type: 'line',
  layer: 'F0040000',
  colour: '#FF0000',
  symbol: 'square',
};

test.each([
  [
    'a header',
    'code,description,type,layer,colour,symbol\nRW,보강토 옹벽,line,F0040000,#ff0000,square',
  ],
  ['no header', 'RW\t보강토 옹벽\tL\tF0040000\t1\tSQUARE\r\n\r\n'],
  [
    'a title, and columns in another order',
    'Codes 2027\n\nSymbol;Color;Layer;Type;Name;CODE\nsquare;1;F0040000;Line;보강토 옹벽;RW',
  ],
  [
    'Korean Excel',
    iconv.encode('코드,설명,형태,레이어,색상,기호\r\nRW,보강토 옹벽,선,F0040000,1,사각형', 'cp949'),
  ],
])('reads a list with %s', (_, content) => expect(outcomeOf(content)).toEqual([WALL]));

test('a bare code is a point on a layer of its own name', () =>
  expect(outcomeOf('code,description\nPEG,')).toMatchObject([{type: 'point', layer: 'PEG'}]));

test.each([
  ['code,type\nA,line\nB,blob', 'codeFile.bad.type', 3],
  ['code,colour\nA,256', 'codeFile.bad.colour', 2],
  ['code,type\n,line', 'codeFile.bad.code', 2],
  ['code,type\nA,line\n\na,area', 'codeFile.twice', 4],
])('refuses %j by its line', (content, key, line) =>
  expect(outcomeOf(content)).toMatchObject({key, params: {line}}),
);

test('a shared list reads back the same, and its text is no formula', () => {
  const codes = [...STARTER_CODES, {...WALL, code: '=1+1', description: '@a, "b"'}];
  const bytes = writeCodeTable(codes);
  expect(String(Buffer.from(bytes))).toContain("\r\n'=1+1,");
  expect(outcomeOf(bytes)).toEqual(codes);
});

test('any bytes give a list or a reason', () => {
  fc.assert(
    fc.property(fc.uint8Array({maxLength: 200}), (bytes) => {
      expect([Array, Problem]).toContain(outcomeOf(bytes).constructor);
    }),
  );
});
