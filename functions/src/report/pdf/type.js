export const COLOURS = {
  text: '#111827',
  muted: '#4B5563',
  brand: '#007A35',
  alert: '#B91C1C',
  rule: '#9CA3AF',
  tint: '#EEF2F0',
};

export const LEADING = 1.35;

const ALIGN = {left: 0, centre: 0.5, right: 1};
const HALF_CAPITAL = 0.36;

// Most point names, codes and times.
const FIGURE_LIKE = /^[A-Z\d .:+_/-]+$/;

/**
 * Sets single lines. A style is `{font, size, colour, align}`, and a font `regular`, `bold` or
 * `figures`. Figures are in a standard font, which needs no shaping: most of a large report is figures.
 */
export const createType = (doc, fonts) => {
  const files = {...fonts, figures: 'Helvetica'};
  const setIn = (text, {font = 'regular', size}) =>
    doc.font(files[font === 'regular' && FIGURE_LIKE.test(text) ? 'figures' : font], size);

  const measure = (text, style) => setIn(text, style).widthOfString(text);

  /** `y` is the middle of the capitals. */
  const put = (text, x, y, style) => {
    const {size, colour, align = 'left'} = style;
    const left = align === 'left' ? x : x - ALIGN[align] * measure(text, style);
    if (colour) doc.save().fillColor(colour);
    setIn(text, style).text(text, left, y + HALF_CAPITAL * size, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    if (colour) doc.restore();
  };

  return {measure, put};
};
