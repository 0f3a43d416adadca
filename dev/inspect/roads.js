import {readAlignmentFile} from '../../src/formats/alignmentFile.js';
import {difference} from '../../src/survey/decimal.js';
import {findFaults} from '../../src/survey/roads/findings.js';
import {roadOf} from '../../src/survey/roads/road.js';
import {runToEnd} from '../../src/survey/slices.js';

const describe = ({alignment, findings}) => {
  const road = roadOf(alignment);
  const length = difference(road.end, road.start);
  const quarters = [0.25, 0.5, 0.75].map((share) => {
    const station = length.times(share).plus(road.start);
    const {n, e} = road.pointAt(station);
    return {n, e, elev: road.elevationAt(station)};
  });
  return {name: alignment.name, length, quarters, findings: findings.concat(findFaults(alignment))};
};

/** LandXML, an IP table or an element table. */
export const readAlignments = (bytes) => {
  const {designs, refused} = runToEnd(readAlignmentFile({name: 'table', bytes}));
  return {alignments: designs.map(describe), refused};
};

export const readers = {landxml: readAlignments};

export const solvers = {
  stationToPoint: (input) => input.at.map((at) => roadOf(input).pointAt(at.station, at.offset)),
  pointToStation: (input) => input.at.map((at) => roadOf(input).locate(at)),
};
