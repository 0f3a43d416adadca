import {readNmeaLog} from '../../src/instruments/nmea/log.js';
import {readSourceTable} from '../../src/instruments/ntrip/sourceTable.js';
import {createFramer, frameType} from '../../src/instruments/rtcm/frames.js';
import {runToEnd} from '../../src/survey/slices.js';

export const readers = {
  nmea: (bytes) => ({epochs: runToEnd(readNmeaLog(bytes)).map(({sources, ...epoch}) => epoch)}),
  sourceTable: (bytes) => ({mountpoints: readSourceTable(bytes)}),
  rtcm: (bytes) => {
    const frames = [];
    const framer = createFramer({onFrame: (frame) => frames.push({type: frameType(frame)})});
    framer.push(bytes);
    framer.end();
    return {frames};
  },
};
