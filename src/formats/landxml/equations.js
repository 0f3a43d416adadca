import {dec, storedMetres} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';
import {checkRowCount} from '../../survey/roads/elements.js';
import {byStation} from '../../survey/roads/search.js';
import {childrenOf} from './nodes.js';

const unbroken = (back, {station, ahead, decreasing}) =>
  back &&
  dec(back)
    .minus(ahead)
    .times(decreasing ? -1 : 1)
    .plus(station);

/** An equation without `staInternal` is placed by its back station, in the zone before it. */
export const readEquations = (alignment, context) => {
  const nodes = childrenOf(alignment, 'StaEquation');
  checkRowCount('equations', nodes.length);
  let zone = {station: 0, ahead: 0};
  const equations = nodes.map(({attributes}, i) => {
    const ahead = context.length(attributes.staAhead);
    const station =
      context.length(attributes.staInternal) ?? unbroken(context.length(attributes.staBack), zone);
    if (!ahead || !station) throw new Problem('landXml.badEquation', {number: i + 1});
    const decreasing = attributes.staIncrement === 'decreasing';
    zone = {station: storedMetres(station), ahead: storedMetres(ahead), decreasing};
    return zone;
  });
  return equations.sort(byStation);
};
