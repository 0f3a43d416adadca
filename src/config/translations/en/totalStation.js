export const setupProblem = {
  backsightOnStation: 'The backsight is on top of the station. Choose a point farther away.',
  circular:
    'This setup rests on a point that was measured from it. Choose another point, or restore the earlier version of that one.',
  missingPoint:
    'Point {{name}} is deleted or has no coordinates. Restore it, or choose another point in the setup.',
  missingSetup: 'A station setup is deleted or has not reached this device yet.',
  noBacksight: 'Measure a backsight to orient the instrument.',
  noFit: 'These sights do not fit one station. Check that each went to the point that it names.',
  offGrid: 'The station is outside the job’s coordinate system. Check its coordinates.',
  tooFewSights: 'Measure two known points with distances, or three with angles only.',
  weakGeometry:
    'These points cannot fix the station well. Add a point in another direction, ideally 30° to 150° from the others.',
};

export const tsFault = {
  anglesOnly: 'The instrument gave angles but no distance. Aim at the prism and measure again.',
  battery: 'The instrument’s battery is too low to measure. Change it.',
  busy: 'The instrument is busy. Return to its measurement screen and try again.',
  checksum: 'The reply failed its checksum, so it was not used. Measure again.',
  code: 'The instrument reported error {{code}}. Look at its display, then try again.',
  constantUnknown:
    'This instrument does not report its prism constant. Under Prism constant, enter the one that is set on it.',
  displayDiffers:
    'The reading was not used. Set the instrument to metres and degrees and measure again, or choose Keyed readings.',
  facesDiffer: 'The two faces do not agree. Aim at the same target in both, and measure again.',
  garbled: 'The reply could not be read. Check the protocol and baud rate, then measure again.',
  linkLost: 'The link to the instrument was lost. Nothing was stored.',
  noDistance: 'No distance was measured. Aim at the prism, clear the line and measure again.',
  noReading: 'No reading came. Check that the instrument is level and aimed at the prism.',
  noSetup: 'Set up the station first.',
  noTarget: 'No prism was found. Turn it towards the instrument and search again.',
  notConnected: 'Connect the total station first.',
  notLevel: 'The instrument is not level. Level it, then check the backsight.',
  notZenith: 'Set the instrument’s vertical angle to read 0 at the zenith, then measure again.',
  refused: 'The instrument refused the command. Return to its measurement screen and try again.',
  sameFace: 'Both readings were in the same face. Turn the telescope over for the second.',
  severalTargets: 'More than one prism is in view. Cover the others and try again.',
  timeout:
    'The instrument did not answer. Check that it is on, on its measurement screen, and set to this protocol.',
  unsteady: 'The instrument could not assure this reading. Steady the prism and measure again.',
  unsupported: 'This instrument cannot do that, or is not licensed for it.',
};

export const ts = {
  anglesMatch: 'The display shows these',
  bothFaces: 'Both faces',
  confirmMessage:
    'Compare this first reading with the instrument’s display, and choose what it shows.',
  confirmTitle: 'Confirm the reading',
  connection: 'Instrument',
  fromPole: 'Left and right as seen from the pole',
  goIn: 'In',
  goLeft: 'Left',
  goOut: 'Out',
  goRight: 'Right',
  hz: 'Horizontal angle',
  keyOtherFace: 'Key in the other face',
  keyReading: 'Key in the reading',
  lock: 'Lock on the prism',
  noMatch: 'The display shows something else',
  prism: 'Prism constant',
  prismApplied: 'Constant set on the instrument',
  prismAppliedHint: 'Used only where the instrument does not report it.',
  prismAsSet: 'As set on the instrument',
  prismHelp:
    'Leave these empty if the instrument is set for your prism. Otherwise enter the value that you would set on it, and only the difference is added.',
  prismInUse: 'Constant of the prism in use',
  protocol: 'Protocol',
  protocolHint: {
    geocom: 'Set the instrument’s interface to GeoCOM.',
    gsi: 'Set the instrument to zenith angles and a clockwise circle.',
    keyed: 'For any instrument. No connection is needed: you type what its display shows.',
    sokkia: 'Also Kolida. Leave the instrument on its measurement screen.',
    sokkiaMotorised: 'Leave the instrument on its measurement screen.',
    topcon: 'Also South NTS. Set the circle to clockwise (HR).',
  },
  protocols: {
    geocom: 'Leica GeoCOM',
    gsi: 'Leica GSI Online',
    keyed: 'Keyed readings',
    sokkia: 'Sokkia SET',
    sokkiaMotorised: 'Sokkia SET, motorised',
    topcon: 'Topcon GTS',
  },
  read: 'Read without storing',
  readAngles: 'Read angles',
  reflectorless: 'Reflectorless',
  search: 'Search for the prism',
  slope: 'Slope distance',
  slopeMatches: 'Slope distance is {{distance}}',
  standing: {
    broken: 'Setup fault',
    doubtful: 'Check backsight',
    noSetup: 'No setup',
    offline: 'Not connected',
    ready: 'TS ready',
  },
  next: {broken: 'Mend the setup', noSetup: 'Set up the station', offline: 'Connect'},
  stillThere: {
    message:
      'The setup on {{name}} was last used {{ago}}. If the instrument has been moved or switched off, close this and check the backsight or set up again.',
    proceed: 'It has not moved',
    title: 'Still on this station?',
  },
  stop: 'Stop',
  testShot: 'Test shot',
  title: 'Total station',
  turnLeft: 'Turn left',
  turnOver: {
    message: 'Turn the telescope over and aim at the same target.',
    proceed: 'Measure the other face',
    title: 'Change face',
  },
  turnRight: 'Turn right',
  turnToHz: 'Turn to',
  turnToTarget: 'Turn to the target',
  useReading: 'Use this reading',
  working: 'Waiting for the instrument',
  zenith: 'Zenith angle',
};

export const setup = {
  aimAt: 'Aim at {{name}}.',
  anglesOnly: 'Angles only',
  azimuthMark: 'Azimuth mark',
  checkBacksight: 'Check backsight',
  checkFailed:
    'Over the job’s tolerance. Check the prism constant, the heights and the level, or set up again.',
  checkPassed: 'Within the job’s tolerance.',
  dAcrossM: 'Δ across',
  dAngle: 'Δ angle',
  dDistanceM: 'Δ distance',
  dHeightM: 'Δ height',
  measureBacksight: 'Measure backsight',
  readingKind: 'What to measure',
  targetHeight: 'Target height',
  title: 'Station setup',
  withDistance: 'Angles and distance',
};

export const rawFile = {
  assumedStation:
    'The file has no coordinates, so station {{name}} is put at N 0, E 0, elevation 0. Edit that point after the import, and its shots follow.',
  azimuthDiffers:
    'At station {{name}}, the file’s backsight azimuth does not match its coordinates. The coordinates were used. Check that north and east are not swapped.',
  badAngle: '{{value}} is not degrees, minutes and seconds.',
  badNumber: '“{{value}}” is not a number.',
  circleAsAzimuth:
    'Station {{name}} has no known backsight, so its horizontal angles are taken as azimuths. You can correct that under Station setup.',
  damagedLine: 'A record is cut short or damaged.',
  damagedSetup: 'The station, backsight or height record before this shot cannot be read.',
  longName: 'A point name is longer than {{max}} characters.',
  noDistance: '{{name}} has angles but no distance.',
  noGridValues:
    'GNSS point {{name}} has no grid coordinates. Export the file with them, or as CSV.',
  noName: 'A record has no point name.',
  noOrientation: 'Station {{name}} has no known backsight or azimuth.',
  noPoints: 'This instrument file holds no coordinates and no shots.',
  noStation: 'The file does not say where the instrument stood for this shot.',
  noUnits: 'The file does not state its units. It was read as metres and degrees.',
  tooLarge: 'This file has more than 500,000 records. Export it in parts.',
  unknownStation: 'Station {{name}} has no coordinates in this file.',
  unknownUnit:
    'The file declares a unit or setting that cannot be read: “{{unit}}”. Export it in metres and degrees.',
};
