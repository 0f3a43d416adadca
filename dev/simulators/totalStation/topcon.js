import {angleDigits, degreesOfDigits, digits, signed} from './digits.js';

const [ACK, NAK] = ['\x06', '\x15'];

const withCheck = (text, damage = 0) =>
  `${text}${digits(
    Buffer.from(text).reduce((a, b) => a ^ b, damage),
    3,
  )}\x03`;

const frame = (text, damage) => `${withCheck(text, damage)}\r\n`;

export const speakTopcon = (instrument) => {
  const {settings} = instrument;
  let inSlopeMode = false;

  const record = () => {
    const {fault, gon} = settings;
    if (fault === 'notLevel' || (inSlopeMode && fault === 'noDistance')) return '';
    const measures = inSlopeMode && fault !== 'anglesOnly';
    const {hzDeg, zenithDeg, slopeM} = measures ? instrument.measure() : instrument.angles();
    const angles = `${angleDigits(zenithDeg, gon)}+${angleDigits(hzDeg, gon)}`;
    const unit = gon ? 'g' : 'd';
    const level = signed(Math.abs(Math.sin((zenithDeg * Math.PI) / 180)) * slopeM * 1000, 8);
    const text = measures
      ? `?${signed(slopeM * 1000, 8)}m${angles}${unit}${level}t60+00${signed(settings.appliedMm, 2)}`
      : `<${angles}+0000${unit}`;
    return frame(text, fault === 'checksum' ? 1 : 0);
  };

  return (request) => {
    const text = request.slice(0, -4);
    if (request !== withCheck(text)) return frame(NAK);
    if (text === ACK) return '';
    if (text[0] === 'Z') inSlopeMode = text[1] === '3';
    if (/^J\+\d{7}d$/.test(text)) instrument.setCircle(degreesOfDigits(text.slice(2, 9)));
    return frame(ACK) + (text === 'C' ? record() : '');
  };
};
