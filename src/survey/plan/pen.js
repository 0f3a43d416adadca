const ARC_TOLERANCE = 0.25;
const MAX_SAMPLES = 8;

/** The part of a segment that lies on a canvas, as `[x0, y0, x1, y1]`, or null. */
export const clipSegment = (x0, y0, x1, y1, {width, height}) => {
  let enter = 0;
  let leave = 1;
  const narrow = (start, change, size) => {
    if (change === 0) return start >= 0 && start <= size;
    const [a, b] = [-start / change, (size - start) / change];
    enter = Math.max(enter, Math.min(a, b));
    leave = Math.min(leave, Math.max(a, b));
    return enter <= leave;
  };
  const dx = x1 - x0;
  const dy = y1 - y0;
  if (!narrow(x0, dx, width) || !narrow(y0, dy, height)) return null;
  return [x0 + dx * enter, y0 + dy * enter, x0 + dx * leave, y0 + dy * leave];
};

/** Returns `claim(x, y)`, which is true the first time that each square of the canvas is asked for. */
export const createCells = ({width, height}, cellSize) => {
  const columns = Math.floor(width / cellSize) + 1;
  const taken = new Uint8Array(columns * (Math.floor(height / cellSize) + 1));
  return (x, y) => {
    const cell = ((y / cellSize) | 0) * columns + ((x / cellSize) | 0);
    if (taken[cell] === 1) return false;
    taken[cell] = 1;
    return true;
  };
};

const append = (paths, x0, y0, x1, y1) => {
  const last = paths[paths.length - 1];
  if (last && last[last.length - 2] === x0 && last[last.length - 1] === y0) last.push(x1, y1);
  else paths.push([x0, y0, x1, y1]);
};

/** Like `append`, but leaves out a segment that only crosses squares with ink in them already. */
const thinnedAppend = (view, grain) => {
  const claim = createCells(view, grain);
  return (paths, x0, y0, x1, y1) => {
    const dx = x1 - x0;
    const dy = y1 - y0;
    const squares = Math.sqrt(dx * dx + dy * dy) / grain;
    if (squares < 1) {
      // It stands for all the specks in its square, so it is drawn right across it.
      if (!claim(x0, y0)) return;
      append(paths, x0, y0, x0 + (dx / squares || 0), y0 + (dy / squares || 0));
      return;
    }
    const samples = Math.min(MAX_SAMPLES, Math.ceil(squares));
    let isNew = false;
    for (let i = 1; i <= samples; i += 1) {
      if (claim(x0 + (dx * i) / samples, y0 + (dy * i) / samples)) isNew = true;
    }
    if (isNew) append(paths, x0, y0, x1, y1);
  };
};

/**
 * Returns `draw(paths, x0, y0, x1, y1, bulge)`, which adds what shows of a segment to `paths`, in
 * screen points. With a `grain`, detail finer than that is thinned out.
 */
export const createPen = (view, grain = 0) => {
  const {width, height} = view;
  const put = grain > 0 ? thinnedAppend(view, grain) : append;

  const misses = (x0, y0, x1, y1, reach) =>
    Math.max(x0, x1) < -reach ||
    Math.max(y0, y1) < -reach ||
    Math.min(x0, x1) > width + reach ||
    Math.min(y0, y1) > height + reach;

  /** Halves an arc until it is flat or off the canvas, so a huge one costs little close up. */
  const drawArc = (paths, x0, y0, x1, y1, bulge) => {
    const rise = (Math.hypot(x1 - x0, y1 - y0) * Math.abs(bulge)) / 2;
    if (!(rise > ARC_TOLERANCE + grain / 4)) draw(paths, x0, y0, x1, y1, 0);
    else if (!misses(x0, y0, x1, y1, rise)) {
      const x = (x0 + x1 - (y1 - y0) * bulge) / 2;
      const y = (y0 + y1 + (x1 - x0) * bulge) / 2;
      const half = bulge / (1 + Math.hypot(1, bulge));
      drawArc(paths, x0, y0, x, y, half);
      drawArc(paths, x, y, x1, y1, half);
    }
  };

  const draw = (paths, x0, y0, x1, y1, bulge) => {
    const startsOn = x0 >= 0 && x0 <= width && y0 >= 0 && y0 <= height;
    if (bulge) drawArc(paths, x0, y0, x1, y1, bulge);
    else if (startsOn && x1 >= 0 && x1 <= width && y1 >= 0 && y1 <= height) {
      put(paths, x0, y0, x1, y1);
    } else if (!misses(x0, y0, x1, y1, 0)) {
      const part = clipSegment(x0, y0, x1, y1, view);
      if (part) put(paths, ...part);
    }
  };

  return draw;
};
