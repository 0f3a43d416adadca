// One survey in each format. Station A (N 1000, E 2000, elevation 50) sights back to B, 100 m north.
// C is 50 m east of A, and D, shot from C, is 20 m south of that. The instrument is 1.5 m high and
// the prism 2 m, so each level shot falls 0.5 m.

export const sdrRecord = (head, names, numbers = []) =>
  head +
  names.map((name) => name.padStart(16)).join('') +
  numbers.map((value) => String(value).padEnd(16)).join('');

export const sdrHeader = (flags) => `00NMSDR33 V04-04.02     01-Mar-26 09:00 ${flags}`;

export const FILES = {
  gsi: [
    '110001+0000000B 81..10+02000000 82..10+01100000 83..10+00050000 ',
    '110002+0000000A 84..10+02000000 85..10+01000000 86..10+00050000 88..10+00001500 ',
    '110003+0000000B 21.324+01000000 22.324+09000000 31..00+00100000 87..10+00002000 ',
    '110004+0000000C 21.324+10000000 22.324+09000000 31..00+00050000 51..1.+0000-030 ',
    '410005+00000002 42....+0000000C 43....+00001500 ',
    '110006+0000000A 21.324+00000000 22.324+09000000 31..00+00050000 ',
    '110007+0000000D 21.324+27000000 22.324+09000000 31..00+00020000 71....+0000KERB ',
  ],
  sdr: [
    sdrHeader('111111'),
    sdrRecord('08KI', ['B'], [1100, 2000, 50]),
    sdrRecord('02TP', ['A'], [1000, 2000, 50, 1.5]),
    sdrRecord('07TP', ['A', 'B'], [0, 10]),
    sdrRecord('03NM', [], [2]),
    sdrRecord('09F1', ['A', 'C'], [50, 90, 100]),
    sdrRecord('02TP', ['C'], ['', '', '', 1.5]),
    sdrRecord('07TP', ['C', 'A'], [270, 0]),
    sdrRecord('09F1', ['C', 'D'], [20, 90, 270, 'KERB']),
  ],
  gts7: [
    'GTS-700 v3.0',
    'UNITS   M,D',
    'STN     A,1.500,',
    'XYZ     2000.000,1000.000,50.000',
    'BKB     B,0.0000,10.0000',
    'XYZ     2000.000,1100.000,50.000',
    'FS      C,2.000,',
    'SD      100.0000,90.0000,50.000',
    'STN     C,1.500,',
    'BKB     A,270.0000,0.0000',
    'SS      D,2.000,KERB',
    'HD      270.0000,20.000,0.000',
  ],
  rw5: [
    'JB,NMYARD,DT03-01-2026,TM09:00:00',
    'MO,AD0,UN1,SF1.00000000,EC1,EO0.0,AU0',
    'SP,PNB,N 1100.000,E 2000.000,EL50.000,--',
    'OC,OPA,N 1000.000,E 2000.000,EL50.000,--',
    'LS,HI1.500,HR2.000',
    'BK,OPA,BPB,BS,BC10.0000',
    'TR,OPA,FPC,AR100.0000,ZE90.0000,SD50.000,--',
    'BK,OPC,BPA,BS270.0000,BC0.0000',
    'SS,OPC,FPD,AR270.0000,ZE90.0000,SD20.000,--KERB',
  ],
  nikon: [
    'CO,Nikon RAW data format V2.00',
    'CO,Dist Units: Metres',
    'CO,Angle Units: DDDMMSS',
    'CO,Coord Order: ENZ',
    'MP,A,,2000.000,1000.000,50.000,',
    'UP,B,,2000.000,1100.000,50.000,',
    'ST,A,,B,,1.500,0.0000,10.0000',
    'F1,B,2.000,,123.0000,90.0000,09:00:00',
    'SS,C,2.000,50.000,100.0000,90.0000,09:01:00,',
    'ST,C,,A,,1.500,270.0000,0.0000',
    '*SS,D,2.000,99.000,270.0000,90.0000,09:02:00,KERB',
    'SS,D,2.000,20.000,270.0000,90.0000,09:03:00,KERB',
  ],
};
