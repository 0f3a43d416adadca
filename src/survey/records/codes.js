import {list} from './fields.js';

export const MAX_CODES = 1000;

/** A project has at most one. Each code is `{code, description, type, layer, colour, symbol}`. */
export const codeLists = {scope: 'project', write: 'owner', fields: {codes: list(MAX_CODES)}};
