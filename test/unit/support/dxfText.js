// Small DXF files for tests, written tag by tag. Everything is a nested list of codes and values.

export const section = (name, ...records) => [0, 'SECTION', 2, name, records, 0, 'ENDSEC'];

export const xyz = (code, [x, y, z = 0]) => [code, x, code + 10, y, code + 20, z];

export const entity = (type, ...tags) => [0, type, tags];

export const line = (from, to, ...tags) => entity('LINE', tags, xyz(10, from), xyz(11, to));

export const circle = (centre, radius, ...tags) =>
  entity('CIRCLE', tags, xyz(10, centre), 40, radius);

export const arc = (centre, radius, startDeg, endDeg, ...tags) =>
  entity('ARC', tags, xyz(10, centre), 40, radius, 50, startDeg, 51, endDeg);

/** Each corner is `[x, y, bulge]`. */
export const polyline = (corners, ...tags) =>
  entity(
    'LWPOLYLINE',
    tags,
    90,
    corners.length,
    corners.map(([x, y, bulge]) => [10, x, 20, y, bulge ? [42, bulge] : []]),
  );

export const text = (at, words, ...tags) => entity('TEXT', xyz(10, at), 40, 1, 1, words, tags);

export const insert = (name, at, ...tags) => entity('INSERT', 2, name, xyz(10, at), tags);

export const block = (name, ...contents) => [entity('BLOCK', 2, name), contents, entity('ENDBLK')];

export const layer = (name, colour, flags = 0) => entity('LAYER', 2, name, 70, flags, 62, colour);

export const dxfText = (entities, {header = [], layers = [], blocks = []} = {}) =>
  [
    section('HEADER', header),
    section('TABLES', entity('TABLE', 2, 'LAYER'), layers, entity('ENDTAB')),
    section('BLOCKS', blocks),
    section('ENTITIES', entities),
    [0, 'EOF', ''],
  ]
    .flat(Infinity)
    .join('\n');
