import {angleDigits, degreesOfDigits, digits} from './digits.js';

const [ACK, NAK] = ['\x06', '\x15'];

export const speakSokkia = (instrument) => {
  const {settings} = instrument;

  const readingLine = ({hzDeg, zenithDeg, slopeM}) => {
    const {fault, gon} = settings;
    const lacksDistance = slopeM > 0 && ['noDistance', 'anglesOnly'].includes(fault);
    const fields = [
      lacksDistance ? 'E200' : digits(slopeM * 1000, 7),
      fault === 'notLevel' ? 'E115' : angleDigits(zenithDeg, gon),
      angleDigits(hzDeg, gon),
    ];
    const text = `${fields.join(' ')} `;
    const sum = Buffer.from(text).reduce((a, b) => a + b, fault === 'checksum' ? 1 : 0);
    return `${text}${sum.toString(16).slice(-2).toUpperCase()}\r\n`;
  };

  const orders = [
    [/^\/Dc (\d+\.\d{4})$/, (hz) => instrument.setCircle(degreesOfDigits(digits(hz * 1e4, 7)))],
    [/^\/C ([012])$/, (type) => Object.assign(settings, {reflectorless: type === '2'})],
    [/^\*DHA(\d{7})VA(\d{7})$/, (...angles) => instrument.turnTo(...angles.map(degreesOfDigits))],
  ];

  return (request) => {
    if (request === '\x11') return readingLine(instrument.measure());
    if (request === '\x00') return readingLine(instrument.angles());
    if (request === 'B') {
      return `B 0,0,0,${settings.appliedMm},${Number(settings.gon)},0,0,0,0,0,0,0\r\n`;
    }
    const [pattern, obey] = orders.find(([each]) => each.test(request)) ?? [];
    obey?.(...pattern.exec(request).slice(1));
    return obey ? ACK : NAK;
  };
};
