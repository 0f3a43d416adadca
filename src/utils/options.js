/** The options of a chooser, each labelled by the string `<group>.<value>`. */
export const optionsOf = (t, group, values) =>
  values.map((value) => ({value, label: t(`${group}.${value}`)}));

/** A multiple choice, with `value` taken out or put in. */
export const toggled = (chosen, value) =>
  chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
