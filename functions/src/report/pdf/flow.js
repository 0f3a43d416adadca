import {wrapText} from '../wrapText.js';
import {LEADING} from './type.js';

export const PORTRAIT = [595.28, 841.89];
export const LANDSCAPE = [841.89, 595.28];
export const MARGIN = {side: 40, top: 46, bottom: 48};

/**
 * Lays blocks down pages without painting them, so that the page count and the contents are known
 * before the first page is written, and pages can then leave memory one by one.
 */
export const createFlow = (doc, type) => {
  const pages = [];
  const contents = [];
  let y = 0;

  const page = () => pages.at(-1);
  const width = () => page().size[0] - 2 * MARGIN.side;
  const room = () => page().size[1] - MARGIN.bottom - y;

  /** `subject` goes into the footer. */
  const newPage = ({size, subject} = page()) => {
    pages.push({size, subject, paints: []});
    y = MARGIN.top;
  };

  const add = (height, paint) => {
    const top = y;
    if (paint) page().paints.push(() => paint(top));
    y += height;
  };

  const need = (height) => room() < height && newPage();

  const paragraph = (text, style) => {
    const height = style.size * LEADING;
    const x = MARGIN.side + (style.align === 'centre' ? width() / 2 : 0);
    for (const line of wrapText(text, (tried) => type.measure(tried, style) <= width())) {
      need(height);
      add(height, (top) => type.put(line, x, top + height / 2, style));
    }
  };

  /** Enters the current page in the contents. */
  const mark = (title, level = 0) => contents.push({title, level, page: page()});

  return {doc, type, pages, contents, width, room, newPage, add, need, paragraph, mark};
};
