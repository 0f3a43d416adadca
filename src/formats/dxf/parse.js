import {FOREGROUND} from '../../survey/drawing/model.js';
import {Problem} from '../../survey/problem.js';
import {binaryTags, isBinaryDxf} from './binaryTags.js';
import {countSkipped, createBuilder} from './builder.js';
import {colourOf} from './colours.js';
import {createEntityStream} from './entityStream.js';
import {MAX_DXF_BYTES, MAX_DXF_MEGABYTES} from './limits.js';
import {createNameTable, nameKey} from './names.js';
import {createRecordReader} from './records.js';
import {placePath, placeText} from './shapes.js';
import {textTags} from './textTags.js';

const FROZEN = 1;
const EXTERNAL_BLOCK = 4;
const UTF8_MARK = [0xef, 0xbb, 0xbf];

const createTables = ({layers}) => {
  const addLayer = (layer) => layers.push(layer) - 1;
  const plain = {colour: FOREGROUND, visible: true, frozen: false, concealed: false};
  const zero = addLayer({...plain, name: '0'});
  const layerNamed = createNameTable((name) =>
    name === '' || name === '0' ? zero : addLayer({...plain, name}),
  );
  return {
    layerNamed,
    // Entities marked invisible go on a twin of their layer, which starts switched off.
    concealedLayerNamed: createNameTable((name) =>
      addLayer({...layers[layerNamed(name)], visible: false, concealed: true}),
    ),
    // `absent` is what a block counts as among the skipped, for as long as it has no contents.
    blockNamed: createNameTable(() => ({base: [0, 0, 0], items: [], absent: 'INSERT'})),
  };
};

const readHeader = ({header}, record) => {
  const {tags, first, count, codes} = record.raw();
  const valueAt = (i) => nameKey(String(tags[first + 2 * i]));
  for (let i = 0; i + 1 < count; i += 1) {
    if (codes[i] === 9) header.set(valueAt(i), valueAt(i + 1));
  }
};

const tablesSection = ({layers}, {layerNamed}) => ({
  add: (record) => {
    if (record.type !== 'LAYER') return;
    const layer = layers[layerNamed(record.text(2))];
    layer.colour = Math.max(FOREGROUND, colourOf(record));
    layer.frozen = (record.number(70) & FROZEN) !== 0;
    layer.visible = !layer.frozen && !(record.number(62) < 0);
  },
});

const blocksSection = (_, tables) => {
  let contents = null;
  const open = ({text, number}) => {
    const block = tables.blockNamed(text(2));
    block.base = [number(10), number(20), number(30)];
    block.items = [];
    block.absent = number(70) & EXTERNAL_BLOCK ? 'XREF' : null;
    const emit = (entity, layer, colour) => block.items.push({entity, layer, colour});
    return createEntityStream(tables, {inBlock: true, emit});
  };
  return {
    add: (record) => {
      if (record.type === 'BLOCK' || record.type === 'ENDBLK') {
        contents?.flush();
        contents = record.type === 'BLOCK' ? open(record) : null;
      } else {
        contents?.add(record);
      }
    },
  };
};

const entitiesSection = ({builder, waiting}, tables) => {
  const placement = {builder, transform: null, flags: 0};
  const emit = (entity, layer, colour) => {
    if (entity.form === 'path' && !entity.system) placePath(placement, entity, layer, colour);
    else if (entity.form === 'text') placeText(placement, entity, layer, colour);
    else if (entity.form === 'skipped') countSkipped(builder, entity.name);
    else waiting.push({entity, layer, colour});
  };
  return createEntityStream(tables, {inBlock: false, emit});
};

const SECTIONS = new Map([
  ['TABLES', tablesSection],
  ['BLOCKS', blocksSection],
  ['ENTITIES', entitiesSection],
]);

const createSectionReader = (parsed) => {
  const tables = createTables(parsed);
  const finished = new Set();
  let name = null;
  let section = null;

  /** Returns true once nothing more is needed from the file. */
  const add = (record) => {
    const {type} = record;
    if (type !== 'SECTION' && type !== 'ENDSEC' && type !== 'EOF') {
      section?.add(record);
      return false;
    }
    section?.flush?.();
    if (section) finished.add(name);
    section = null;
    if (type === 'EOF') finished.add('ENTITIES');
    if (type === 'SECTION') {
      name = nameKey(record.all(2)[0] ?? '');
      section = SECTIONS.get(name)?.(parsed, tables);
      if (name === 'HEADER') readHeader(parsed, record);
    }
    return type === 'EOF' || finished.size === SECTIONS.size;
  };

  const check = () => {
    if (name === null) throw new Problem('dxf.notDxf');
    if (section || !finished.has('ENTITIES')) throw new Problem('dxf.cutShort');
  };

  return {add, check};
};

/**
 * The first half of reading a DXF, as sliceable work. Plain shapes go straight into `builder`.
 * Blocks and curves are left `waiting`, since how finely to trace them depends on the units.
 */
export function* parseDxf(bytes) {
  if (bytes.length > MAX_DXF_BYTES) throw new Problem('dxf.tooLarge', {limit: MAX_DXF_MEGABYTES});
  const markedUtf8 = UTF8_MARK.every((byte, i) => bytes[i] === byte);
  const parsed = {
    header: new Map(),
    markedUtf8,
    layers: [],
    builder: createBuilder(bytes.length),
    waiting: [],
  };
  const sections = createSectionReader(parsed);
  const read = createRecordReader(sections.add);
  const batches = isBinaryDxf(bytes) ? binaryTags : textTags;
  for (const {tags, progress} of batches(bytes.subarray(markedUtf8 ? UTF8_MARK.length : 0))) {
    if (read(tags)) break;
    yield progress;
  }
  sections.check();
  return parsed;
}
