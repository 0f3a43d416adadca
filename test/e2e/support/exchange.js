/** From the job's menu, and back to it. `rows` are lines of name, north, east, elevation and code. */
export const importPoints = async (phone, rows) => {
  const content = ['Name,Northing,Easting,Elevation,Code', ...rows].join('\n');
  await phone.tap('Import');
  await phone.pickFile('Choose a file', {name: 'points.csv', content});
  await phone.tap(/^Import [\d,]+ points?$/);
  await phone.see('Recent imports');
  await phone.back();
};

/** From the job's menu, and back to it. Resolves to `{name, bytes}`. */
export const exportJob = async (phone, format = 'CSV') => {
  await phone.tap('Export');
  await phone.choose('Format', format);
  const file = await phone.takeFile('Share');
  await phone.back();
  return file;
};
