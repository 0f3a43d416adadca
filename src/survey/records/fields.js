// The shape of each record is declared once, with these. The device store, the security rules and
// the server all check against the same declaration.

export const text = (max) => ({type: 'text', max});
export const oneOf = (...values) => ({type: 'oneOf', values});
export const map = (max) => ({type: 'map', max});
export const list = (max) => ({type: 'list', max});
export const id = {type: 'id'};
export const decimal = {type: 'decimal'};
export const integer = {type: 'integer'};
export const flag = {type: 'flag'};

/** May be null or absent, which mean the same. */
export const optional = (field) => ({...field, optional: true});
