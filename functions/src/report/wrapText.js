const CONTROLS = /[\p{Cc}\p{Zl}\p{Zp}]+/gu;

export const oneLine = (text) => text.replace(CONTROLS, ' ').normalize();

const wrapParagraph = (text, fits) => {
  if (fits(text)) return [text];
  const lines = [''];
  const pieces = text.split(/(?<= )/).flatMap((word) => (fits(word.trimEnd()) ? word : [...word]));
  for (const piece of pieces) {
    const line = lines.at(-1);
    if (line && !fits((line + piece).trimEnd())) lines.push(piece);
    else lines[lines.length - 1] = line + piece;
  }
  return lines.map((line) => line.trimEnd());
};

/**
 * Lines of which each `fits`. They break between words, and inside a word only if it is too long.
 * Past `mostLines` the text is cut short with an ellipsis.
 */
export const wrapText = (text, fits, mostLines = Infinity) => {
  const lines = text.split('\n').flatMap((paragraph) => wrapParagraph(oneLine(paragraph), fits));
  if (lines.length <= mostLines) return lines;
  const [last] = wrapParagraph(lines[mostLines - 1], (tried) => fits(`${tried}…`));
  return [...lines.slice(0, mostLines - 1), `${last}…`];
};
