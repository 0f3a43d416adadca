const HEADER_WITHIN_ROWS = 60;

/** A column's name without case, spaces, punctuation or what is in brackets: `Elev. (m)` → `elev`. */
export const headerKey = (cell) =>
  cell
    .slice(0, 80)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*?\)|\[.*?\]/g, '')
    .replace(/[\s_.\-#:/*'"]/g, '');

/**
 * Finds the header below any title rows. `names` is `{role: [headerKey…]}`, best name first.
 * Gives `{index, columns: {role: column}}` for the row that names the most roles, or null where
 * none names `atLeast` of them. `keysOf(cell)` lists the keys that a cell may go by.
 */
export const findHeader = (
  rows,
  names,
  {atLeast = 2, keysOf = (cell) => [headerKey(cell)]} = {},
) => {
  let best = null;
  let most = atLeast - 1;
  rows.slice(0, HEADER_WITHIN_ROWS).forEach(({cells}, index) => {
    const keys = cells.slice(0, 256).map(keysOf);
    const columns = {};
    for (const [role, aliases] of Object.entries(names)) {
      const column = aliases
        .map((alias) => keys.findIndex((ofCell) => ofCell.includes(alias)))
        .find((found) => found >= 0);
      if (column === undefined) continue;
      columns[role] = column;
      keys[column] = [];
    }
    if (Object.keys(columns).length > most) {
      most = Object.keys(columns).length;
      best = {index, columns};
    }
  });
  return best;
};
