import {parse} from 'txml/txml';
import {dec} from '../../survey/decimal.js';
import {Problem} from '../../survey/problem.js';

const OPTIONS = {parseNode: true, setPos: true, decodeEntities: true, selfClosingTags: []};
const NUMBER = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d{1,3})?$/i;
const LONGEST_NUMBER = 400;

/** A node's tag without its namespace prefix. */
export const tagOf = (node) => node.tagName?.slice(node.tagName.indexOf(':') + 1);

export const childrenOf = (node, tag) => node.children.filter((child) => tagOf(child) === tag);

export const childOf = (node, tag) => node.children.find((child) => tagOf(child) === tag);

/** The items of a node's text. A comma between digits is a decimal mark, unless it is all there is. */
export const wordsOf = (node) => {
  const text = node.children.filter((child) => typeof child === 'string').join(' ');
  return text.split(/\s/.test(text) ? /,?\s+/ : ',').filter(Boolean);
};

/** A decimal, or null for a missing value, `INF` or anything else that is no number. */
export const numberOf = (text) => {
  const plain = text?.trim().replace(',', '.') ?? '';
  return plain.length < LONGEST_NUMBER && NUMBER.test(plain) ? dec(plain) : null;
};

const broken = (text, at) =>
  new Problem('landXml.broken', {line: text.slice(0, at).split('\n').length});

/** txml stops without complaint at the end of a file that was cut short. */
const isClosed = (text, node) =>
  node.selfClosed ||
  (text[node.pos - 1] === '>' &&
    text.startsWith(`</${node.tagName}`, text.lastIndexOf('<', node.pos - 1)));

const parseAt = (text, pos) => {
  let node;
  try {
    node = parse(text, {...OPTIONS, pos});
  } catch {
    throw broken(text, pos);
  }
  if (!isClosed(text, node)) throw broken(text, pos);
  return node;
};

/**
 * Each element of the file with this tag. Only those are parsed, because the terrain models that
 * come in the same file are a hundred times their size.
 */
export function* nodesNamed(text, tag) {
  const opening = new RegExp(`<(?:!--|(?:\\w{1,32}:)?${tag}[\\s/>])`, 'g');
  for (let found = opening.exec(text); found; found = opening.exec(text)) {
    if (found[0] === '<!--') {
      const end = text.indexOf('-->', found.index);
      opening.lastIndex = end < 0 ? text.length : end;
    } else {
      const node = parseAt(text, found.index);
      opening.lastIndex = node.pos;
      yield node;
    }
  }
}

export const firstNamed = (text, tag) => nodesNamed(text, tag).next().value;
