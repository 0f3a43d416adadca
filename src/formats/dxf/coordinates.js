import {objectSystem} from './transform.js';

export const pointAt = (record, code) => [
  record.number(code),
  record.number(code + 10),
  record.number(code + 20),
];

export const normalOf = (record) => [record.number(210), record.number(220), record.number(230, 1)];

export const systemOf = (record) => (record.has(230) ? objectSystem(normalOf(record)) : null);

/** Early files give a height in code 38 in place of each point's z. */
export const heightOf = (record, code = 30) => record.number(record.has(code) ? code : 38);
