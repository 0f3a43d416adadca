/** The name `step` places later: P9 → P10, CP-007 → CP-008, 12A → 13A, and KERB → KERB1. */
export const nameAfter = (name, step = 1) => {
  const [, head, digits, tail] = /^(.*?)(\d{1,12})(\D*)$/s.exec(name) ?? [name, name, '', ''];
  return head + String(Number(digits) + step).padStart(digits.length, '0') + tail;
};

/**
 * `name`, or a later one in its series that directly follows a taken one. It doubles its step and
 * then halves it, so a run of 100,000 taken names costs 34 questions.
 */
export const freeName = async (name, isTaken) => {
  if (!(await isTaken(name))) return name;
  let [taken, free] = [0, 1];
  while (await isTaken(nameAfter(name, free))) [taken, free] = [free, free * 2];
  while (free - taken > 1) {
    const middle = (taken + free) / 2;
    if (await isTaken(nameAfter(name, middle))) taken = middle;
    else free = middle;
  }
  return nameAfter(name, free);
};
