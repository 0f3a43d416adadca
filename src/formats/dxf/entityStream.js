import {colourOf} from './colours.js';
import {ENTITY_READERS} from './entities.js';
import {startPolyline} from './polylines.js';
import {readAttribute} from './textEntities.js';

// The flags of an ATTRIB or ATTDEF.
const HIDDEN = 1;
const CONSTANT = 2;

const MAX_TYPE_NAME = 40;

const skipped = (type) => ({form: 'skipped', name: type.slice(0, MAX_TYPE_NAME)});

/**
 * Turns the records of model space or of one block into entities, joining vertices to their
 * polyline and attributes to their insert. Each goes to `emit(entity, layer, colour)`.
 */
export const createEntityStream = (tables, {inBlock, emit}) => {
  const {layerNamed, concealedLayerNamed, blockNamed} = tables;
  let polyline = null;
  let insert = null;

  const layerOf = ({number, text}) =>
    (number(60) === 1 ? concealedLayerNamed : layerNamed)(text(8));

  const flush = () => {
    if (!polyline) return;
    emit(polyline.lines.finish() ?? skipped('POLYLINE'), polyline.layer, polyline.colour);
    polyline = null;
  };

  const addAttribute = (record) => {
    if (!insert || record.number(70) & HIDDEN) return;
    const layer = layerOf(record);
    insert.attributes.push({entity: readAttribute(record), layer, colour: colourOf(record)});
  };

  const addEntity = (record) => {
    const {type} = record;
    const layer = layerOf(record);
    const colour = colourOf(record);
    if (type === 'POLYLINE') {
      polyline = {lines: startPolyline(record), layer, colour};
    } else if (type === 'ATTDEF' && inBlock) {
      const isFixedText = (record.number(70) & (HIDDEN | CONSTANT)) === CONSTANT;
      if (isFixedText) emit(readAttribute(record), layer, colour);
    } else {
      const entity = ENTITY_READERS.get(type)?.(record) ?? skipped(type);
      if (type === 'INSERT') {
        insert = entity;
        insert.block = blockNamed(insert.blockName);
      }
      emit(entity, layer, colour);
    }
  };

  const add = (record) => {
    if (record.type === 'VERTEX') polyline?.lines.addVertex(record);
    else if (record.type === 'ATTRIB') addAttribute(record);
    else {
      flush();
      insert = null;
      const isOnPaper = !inBlock && record.number(67) === 1;
      if (record.type !== 'SEQEND' && !isOnPaper) addEntity(record);
    }
  };

  return {add, flush};
};
