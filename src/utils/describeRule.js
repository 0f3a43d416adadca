import {formatFixed, formatMetres} from './format.js';

const IN_METRES = ['hPrecision', 'vPrecision', 'sessionSpread'];

const plain = (value) => formatFixed(value, 2).replace(/\.?0+$/, '');

/** One broken rule as a sentence, with the article that it comes from. */
export const describeRule = (t, {rule, value, limit, article}) => {
  const show = IN_METRES.includes(rule) ? formatMetres : plain;
  const text = t(
    `rules.unmet.${rule}`,
    rule === 'notFixed'
      ? {value: t(`solution.${value}`)}
      : {value: show(value), limit: show(limit)},
  );
  return article ? t('rules.withArticle', {text, article}) : text;
};
