/** Opens the point picker of that label, and takes a point. */
export const pickPoint = (phone, label, name) => phone.choose(label, name, {role: 'button'});

/** On a survey screen. */
export const measureAt = async (phone, name, position, crsId) => {
  await phone.standAt(position, crsId);
  await phone.tap('Measure');
  await phone.see(`Stored ${name}`);
};

/** From the job's menu, and back to it. */
export const seePoint = async (phone, name, figures) => {
  await phone.tap('Points');
  await phone.tapRow(name);
  await phone.seeFigures(figures);
  await phone.backTo();
};
