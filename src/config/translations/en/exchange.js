export const documents = {
  tooLarge: 'This file is larger than {{limit}} MB. Split it, or remove what is not needed.',
};

export const fileKind = {
  dwg: 'This is a DWG drawing. Save it as DXF in your CAD program, and open that file.',
  empty: 'This file is empty.',
  unknown: 'Tribrach cannot read this kind of file. Save it as CSV, DXF or LandXML.',
  workbook: 'This is an Excel workbook or a ZIP archive. Save the sheet as CSV, or unpack it.',
};

export const gridFinder = {
  agrees: 'agrees with the file’s latitude and longitude',
  away: '{{distance}} away',
  far: 'As given, this data lies {{distance}} from the site',
  keep: 'Keep it as given',
  keepDetail: 'The data really is that far away',
  millimetres: 'millimetres',
  none: 'No other grid, axis order or unit brings it near. Check that it is the right file.',
  offGrid: 'As given, this data lies outside the grid',
  one: 'One other reading brings it near, and has been chosen.',
  readings: 'Readings that fit',
  several:
    'Several readings bring it near, and the nearest may not be the right one. Ask whoever made the file.',
  swapped: 'north and east swapped',
};

export const column = {
  name: 'Name',
  n: 'Northing',
  e: 'Easting',
  elev: 'Elevation',
  code: 'Code',
  lat: 'Latitude',
  lon: 'Longitude',
  h: 'Ellipsoidal height',
  station: 'Station',
  offset: 'Offset',
  solution: 'Solution',
  hPrec: 'H precision',
  vPrec: 'V precision',
  epochs: 'Epochs',
  poleHeight: 'Pole height',
  time: 'Time',
  note: 'Note',
};

export const pointFile = {
  chooseColumn: 'Choose the column that holds the $t(column.{{role}}).',
  noCoordinates: 'No row of this file holds a pair of coordinates.',
  noPoints: 'This file holds no point that can be imported.',
  tooMany: 'This file has more than {{limit}} rows. Split it into smaller files.',
};

export const badRow = {
  missing: '$t(column.{{role}}) is empty',
  notANumber: '$t(column.{{role}}) is not a clear number: “{{value}}”',
  outOfRange: '$t(column.{{role}}) is out of range: {{value}}',
  shifted: 'It has too many cells. A comma inside a number or name may have split it',
  summary: '“{{value}}” is a summary row, not a point',
  tooLong: '$t(column.{{role}}) is too long: “{{value}}…”',
};

export const importing = {
  offGrid:
    '{{name}} falls outside the coordinate system. Check the columns, the system and the unit.',
};

export const reference = {
  unreadable: 'This reference data cannot be read. Update the app, or upload it again.',
};
