import fc from 'fast-check';
import {COMMAND_SETS, judgeReplies} from '../../../../src/instruments/gnss/commandSets.js';
import {readingFromEpochs} from '../../../../src/instruments/gnss/reading.js';
import {readNmeaLog} from '../../../../src/instruments/nmea/log.js';
import {MAX_RAW_CHARACTERS} from '../../../../src/survey/records/points.js';
import {runToEnd} from '../../../../src/survey/slices.js';
import {bytesOf, epochAt, ggaAt, textOf} from '../../support/instruments.js';

const readingOf = (sentences) =>
  readingFromEpochs(runToEnd(readNmeaLog(bytesOf(sentences.join('')))));

describe('a reading', () => {
  test('is the mean position, with the worst of each quality figure', () => {
    const reading = readingOf([
      epochAt(0, {lat: 37.5, lon: 127.1, h: 50, satellites: 9}),
      epochAt(1, {lat: 37.500001, lon: 127.100002, h: 50.01, quality: 5, hPrecM: 0.25}),
      epochAt(2, {lat: 37.500005, lon: 127.100004, h: 50.05, vPrecM: 0.09, ageS: 4}),
    ]);
    expect(reading).toMatchObject({solution: 'float', hPrecM: '0.25', vPrecM: '0.09', epochs: 3});
    expect(reading.observation).toMatchObject({
      lat: '37.500002',
      lon: '127.100002',
      antennaH: '50.02',
      sigmaN: '0.2',
      sigmaE: '0.15',
      satellites: 9,
      correctionAgeS: 4,
    });
    expect(reading.observation.endedAt - reading.observation.startedAt).toBe(2000);
  });

  test('is fixed only if every epoch is', () => {
    fc.assert(
      fc.property(
        fc.array(fc.constantFrom(1, 2, 4, 4, 4, 5), {minLength: 1, maxLength: 5}),
        (qualities) => {
          const {solution} = readingOf(
            qualities.map((quality, second) => epochAt(second, {quality})),
          );
          const worst = [1, 2, 5, 4].find((quality) => qualities.includes(quality));
          expect(solution).toBe({1: 'single', 2: 'dgps', 5: 'float', 4: 'fixed'}[worst]);
        },
      ),
    );
  });

  test('has no precision if one epoch has none', () => {
    expect(readingOf([ggaAt(0), epochAt(1)])).toMatchObject({hPrecM: null, vPrecM: null});
  });

  test('on the 180th meridian stays there', () => {
    const {observation} = readingOf([
      epochAt(0, {lon: 179.999999}),
      epochAt(1, {lon: -179.999997}),
    ]);
    expect(observation.lon).toBe('-179.999999');
  });

  test('can be made again from its raw sentences', () => {
    const sentences = [epochAt(0), ggaAt(1, {h: 52.01}), epochAt(2, {vPrecM: 0.03})];
    const reading = readingOf(sentences);
    expect(reading.raw).toBe(sentences.join(''));
    expect(readingOf([reading.raw])).toEqual(reading);
  });

  test('of a long session keeps whole sentences, as many as a record holds', () => {
    const {raw, epochs} = readingOf(Array.from({length: 3000}, (_, second) => epochAt(second)));
    expect(epochs).toBe(3000);
    expect(raw.length).toBeLessThanOrEqual(MAX_RAW_CHARACTERS);
    expect(raw.slice(-5)).toMatch(/^\*..\r\n$/);
  });
});

describe('set-up commands', () => {
  test('for u-blox are the frame that pyubx2 decodes to the same settings', () => {
    const [frame] = COMMAND_SETS.ublox.build({port: 'UART1', rateHz: 1, elevationMaskDeg: 15});
    expect(Buffer.from(frame).toString('hex')).toBe(
      'b562068a3200000100000100032000060093100101002130e803a40011200f' +
        'bb00912001d400912001c000912001c500912005ac00912001f0ef',
    );
  });

  test('give the rate as each maker counts it', () => {
    const sent = (name) =>
      textOf(COMMAND_SETS[name].build({port: 'COM2', rateHz: 5, elevationMaskDeg: 20}));
    expect(sent('unicore')).toContain('MASK 20\r\nGPGGA COM2 0.2\r\n');
    expect(sent('septentrio')).toContain('COM2, GGA+GST, msec200\r');
    expect(sent('novatel')).toMatch(
      /LOG GPGGALONG ONTIME 0\.2\r.*INTERFACEMODE COM2 RTCMV3[^\r]*\r$/s,
    );
    expect(sent('topcon')).toMatch(/GGA:0\.2\r\n.*imode,rtcm3\r\n$/s);
    expect(sent('hemisphere')).toContain('$JASC,GPGGA,5\r\n');
  });

  test('that the user typed go one to a line', () => {
    const commands = COMMAND_SETS.custom.build({customCommands: ' MODE ROVER \r\n\nMASK 10'});
    expect(commands.map((command) => textOf([command]))).toEqual(['MODE ROVER\r\n', 'MASK 10\r\n']);
  });

  test.each([
    ['unicore', '$command,MODE,response: OK*5D', 'accepted'],
    [
      'unicore',
      '$command,MODE,response: OK*5D\r\n$command,MASK,response: PARSING FAILD*1F',
      'refused',
    ],
    ['septentrio', '$R: sem\r\n$R? sno: Invalid command!', 'refused'],
    ['ublox', '\xb5\x62\x05\x00\x02\x00\x06\x8a\x97\xbc', 'refused'],
    ['ublox', epochAt(0), 'sent'],
  ])('to %s, answered with %j, are %s', (commandSet, replies, verdict) => {
    expect(judgeReplies(commandSet, replies)).toBe(verdict);
  });
});
