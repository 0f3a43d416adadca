export const documents = {
  tooLarge: 'This file is larger than {{limit}} MB. Split it, or remove what is not needed.',
};

export const fileKind = {
  dwg: 'This is a DWG drawing. Save it as DXF in your CAD program, and open that file.',
  empty: 'This file is empty.',
  unknown: 'Tribrach cannot read this kind of file. Save it as CSV, DXF or LandXML.',
  workbook: 'This is an Excel workbook or a ZIP archive. Save the sheet as CSV, or unpack it.',
};
