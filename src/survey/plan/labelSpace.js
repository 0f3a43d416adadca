// How much room a label takes, and which room is left: for the screen's plan and the report's.

const CELL = 4;

/** A generous guess in ems, since nothing here can measure a font. */
const emsOf = (character) => {
  if (character > '\u10ff' || 'MWmw@%'.includes(character)) return 1;
  return character >= 'A' && character <= 'Z' ? 0.76 : 0.66;
};

export const widthOf = (line) =>
  Array.from(line).reduce((ems, character) => ems + emsOf(character), 0);

export const createSpace = ({width, height}) => {
  const columns = Math.ceil(width / CELL);
  const rows = Math.ceil(height / CELL);
  const taken = new Uint8Array(columns * rows);
  const cellOf = (value, count) => Math.min(count - 1, Math.max(0, Math.floor(value / CELL)));

  /** Calls `visit(from, to)` for each row of cells under a box, for as long as it returns true. */
  const everyRow = (box, visit) => {
    const first = cellOf(box[0], columns);
    const last = cellOf(box[2], columns);
    for (let row = cellOf(box[1], rows), end = cellOf(box[3], rows); row <= end; row += 1) {
      if (!visit(row * columns + first, row * columns + last + 1)) return false;
    }
    return true;
  };

  return {
    isFree: (box) => everyRow(box, (from, to) => !taken.subarray(from, to).includes(1)),
    take: (box) => everyRow(box, (from, to) => taken.fill(1, from, to)),
  };
};
