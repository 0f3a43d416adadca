import fc from 'fast-check';
import {createConversation} from '../../../src/instruments/totalStation/conversation.js';
import {PROTOCOLS, readFace} from '../../../src/instruments/totalStation/protocols.js';
import {Problem} from '../../../src/survey/problem.js';
import {expectNear} from '../support/totalStation.js';

const dms = (degrees, minutes, seconds) => degrees + minutes / 60 + seconds / 3600;

/** A driver whose requests are answered by `replies` in turn, cut into packets of `sizes`. */
const scripted = (protocol, replies, sizes = [1000]) => {
  const sent = [];
  const conversation = createConversation(async (request) => {
    const reply = Buffer.from(replies[sent.length] ?? '', 'latin1');
    sent.push(Buffer.from(request).toString('latin1'));
    for (let [at, i] = [0, 0]; at < reply.length; i += 1) {
      const end = at + sizes[i % sizes.length];
      conversation.receive(reply.subarray(at, end));
      at = end;
    }
  });
  return {driver: PROTOCOLS[protocol].create(conversation), sent};
};

const ACK = '\x06006\x03';
const SETTINGS = 'B 0,0,0,-30,0,0,0,0,0,0,0,0\r\n';
const geocom = (last) => [
  'geocom',
  ['%R1P,0,1:0,0.0344\r\n', '%R1P,0,2:0\r\n', `%R1P,${last}\r\n`],
];
const gsi = (line) => ['gsi', ['58..16+00000175 \r\n', `${line}\r\n`]];
const sokkia = (line, settings = SETTINGS) => ['sokkia', [settings, `${line}\r\n`]];
const topcon = (text) => ['topcon', [ACK, `${ACK}\r\n${text}\x03\r\n`]];

const SAMPLES = [
  [...geocom('0,3:0,0.785398,1.570796,25.123'), [45, 90, 25.123]],
  [...gsi('21.102+17920860 22.102+07567500 31..00+00003387 '), [161.28774, 68.1075, 3.387]],
  [
    ...gsi('*21.024+0000000012345300 22.024+0000000009117510 31...1+0000000000010000 '),
    [dms(123, 45, 30), dms(91, 17, 51), 3.048],
  ],
  [...sokkia('0002624 0941455 0244103 88'), [dms(24, 41, 3), dms(94, 14, 55), 2.624]],
  [...sokkia('0006662 0804806 0394324 97'), [dms(39, 43, 24), dms(80, 48, 6), 6.662]],
  [...sokkia('0006662 0804806 0394324'), [dms(39, 43, 24), dms(80, 48, 6), 6.662]],
  [
    ...topcon('?+00041951m0860312+1035120d+00041852t60+00+00103'),
    [dms(103, 51, 20), dms(86, 3, 12), 41.951],
  ],
  [...topcon('?+00043575m0970930+1317260g+00043530t**+00+00111'), [118.5534, 87.3837, 43.575]],
  [
    ...topcon('Q+011784812m08520300+12030400d+011745724t15+0000+025000r121'),
    [dms(120, 30, 40), dms(85, 20, 30), 1178.4812],
  ],
];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const outcome = async (reading) => {
  const settled = reading.catch((error) => error);
  await jest.runAllTimersAsync();
  return settled;
};

test.each(SAMPLES)(
  '%s reads %j however it is split',
  (protocol, replies, [hzDeg, zenithDeg, slopeM]) =>
    fc.assert(
      fc.asyncProperty(fc.array(fc.integer({min: 1, max: 30}), {minLength: 1}), async (sizes) => {
        const {faces} = await readFace(scripted(protocol, replies, sizes).driver);
        expectNear(faces[0], {hzDeg, zenithDeg, slopeM}, 0.00002);
      }),
      {numRuns: 40, examples: [[[1]]]},
    ),
);

test.each([
  [...geocom('0,3:1285,0.7,1.5,25.1'), 'anglesOnly'],
  [...geocom('0,3:1283,0.7,1.5,25.1'), 'notLevel'],
  [...geocom('0,3:1284,0.7,1.5,25.1'), 'unsteady'],
  [...geocom('0,3:1292'), 'noDistance'],
  [...geocom('0,3:0,0.7,1.5,0'), 'noDistance'],
  [...geocom('3077,3:0,0.7,1.5,25.1'), 'timeout'],
  [...geocom('0,3:0,0.7,,25.1'), 'garbled'],
  [...geocom('0,2:0,0.7,1.5,25.1'), 'timeout'],
  [...geocom('0,3:1291'), 'code'],
  [...gsi('@E158'), 'notLevel'],
  [...gsi('@W139'), 'noDistance'],
  [...gsi('21.102+17920860 22.102+07567500 31..00+00000000 '), 'noDistance'],
  [...gsi('21.102+17920860 22.102+07567500 31..00+0000338'), 'garbled'],
  [...sokkia('0002624 0941455 0244104 88'), 'checksum'],
  [...sokkia('E200 0941455 0244103'), 'noDistance'],
  [...sokkia('0002624 E115 0244103'), 'notLevel'],
  [...sokkia('0002624 0941455 0244103', 'B 0,0,0,0,0,0,1,0,0,0,0\r\n'), 'notZenith'],
  [...topcon('?+00041952m0860312+1035120d+00041852t60+00+00103'), 'checksum'],
  ['topcon', [ACK, ACK], 'noReading'],
  ['topcon', ['\x15021\x03'], 'refused'],
  ...['geocom', 'gsi', 'sokkia', 'topcon'].map((protocol) => [protocol, [], 'timeout']),
])('%s refuses %j as %s', async (protocol, replies, key) => {
  const error = await outcome(readFace(scripted(protocol, replies).driver));
  expect(error.key).toBe(`tsFault.${key}`);
});

test.each([SAMPLES[1], SAMPLES[3], SAMPLES[6]])(
  '%s passes over a late reply to an earlier request',
  async (protocol, [first, second], [, , slopeM]) => {
    const late = {
      gsi: '21.102+10000000 22.102+10000000 31..00+00099000 \r\n',
      sokkia: '0006662 0804806 0394324 97\r\n',
      topcon: '?+00043575m0970930+1317260g+00043530t**+00+00111\x03',
    }[protocol];
    const {faces} = await readFace(scripted(protocol, [late + first, second]).driver);
    expectNear(faces[0], {slopeM});
  },
);

test.each([
  [
    'geocom',
    ['%R1P,0,1:0\r\n', '%R1P,0,2:0\r\n'],
    ['%R1Q,2008,1:3,1\r\n', '%R1Q,2113,2:2.1599903934\r\n'],
  ],
  ['gsi', ['?\r\n'], ['PUT/21...4+12345300 \r\n']],
  ['sokkia', ['\x06'], ['/Dc 123.4530\r\n']],
  ['topcon', [ACK, ACK], ['J074\x03\r\n', 'J+1234530d055\x03\r\n']],
])('%s sets the circle with the documented bytes', async (protocol, replies, wanted) => {
  const {driver, sent} = scripted(protocol, replies);
  await driver.setCircle(dms(123, 45, 30));
  expect(sent).toEqual(wanted);
});

test('a Sokkia that hides its settings has every possible unit offered', async () => {
  const reply = await readFace(scripted(...sokkia('0002624 0947455 0244103', '\x15')).driver);
  expect(reply.faces.map(({units}) => units)).toEqual([
    'gon metres 3',
    'gon metres 4',
    'gon feet 3',
    'gon feet 4',
  ]);
});

test('a damaged reply gives a reading or a Problem, and a checksum lets no wrong one by', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(SAMPLES.length - 1), fc.nat(), fc.nat(127), async (index, at, byte) => {
      const [protocol, replies, [hzDeg, zenithDeg, slopeM]] = SAMPLES[index];
      const last = Buffer.from(replies.at(-1), 'latin1');
      last[at % last.length] = byte;
      const {driver} = scripted(protocol, [...replies.slice(0, -1), last.toString('latin1')]);
      const result = await outcome(readFace(driver));
      const hasChecksum = [3, 4, 6, 7, 8].includes(index);
      if (result instanceof Error) expect(result).toBeInstanceOf(Problem);
      else if (hasChecksum) expectNear(result.faces[0], {hzDeg, zenithDeg, slopeM}, 0.00002);
    }),
    {numRuns: 500},
  ));
