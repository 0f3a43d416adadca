import fc from 'fast-check';
import {fieldOf, PAPERS} from '../../../functions/src/report/sheets/paper.js';
import {viewOn} from '../../../functions/src/report/sheets/planView.js';
import {drawPlot, scalesToFit} from '../../../functions/src/report/sheets/plot.js';
import {wrapText} from '../../../functions/src/report/wrapText.js';

const metres = (reach) =>
  fc.integer({min: -reach * 1000, max: reach * 1000}).map((mm) => mm / 1000);

const isIn =
  (box) =>
  ({x, y}) =>
    x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

test('wrapped text fits, and loses nothing but spaces', () => {
  const text = fc.string({unit: fc.constantFrom(...'ab 측점-😀'), maxLength: 200, size: 'max'});
  fc.assert(
    fc.property(text, fc.integer({min: 1, max: 30}), (words, width) => {
      const fits = (line) => [...line].length <= width;
      const lines = wrapText(words, fits);
      expect(lines.every(fits)).toBe(true);
      expect(lines.join('').replaceAll(' ', '')).toBe(words.replaceAll(' ', ''));
    }),
  );
});

test('a plan holds all its points, at a round scale', () => {
  const places = fc.array(fc.record({n: metres(50_000), e: metres(50_000)}), {minLength: 1});
  fc.assert(
    fc.property(places, fc.constantFrom(...PAPERS), (points, paper) => {
      const {scale, toPaper} = viewOn(paper, points);
      expect(String(scale)).toMatch(/^([12356]0|25)0+$/);
      expect(points.map(toPaper).every(isIn(fieldOf(paper)))).toBe(true);
    }),
  );
});

test('a section of any shape stays in its quarter of the sheet', () => {
  const box = {x: 12, y: 12, width: 162, height: 136};
  const shots = fc.array(fc.record({x: metres(300), y: metres(900)}), {
    minLength: 2,
    maxLength: 90,
    size: 'max',
  });
  fc.assert(
    fc.property(shots, (spots) => {
      const bands = ['Cut', 'Fill', 'Design', 'Ground', 'Offset'];
      const columns = spots
        .map((at) => ({...at, values: bands.map(() => at.y.toFixed(3))}))
        .sort((a, b) => a.x - b.x);
      const plot = {title: '0+020.000', ground: columns, design: [], bands, columns};
      const drawn = [];
      const note = (ink, at) => drawn.push(at);
      drawPlot({path: note, text: note, symbol: note}, plot, box, scalesToFit([plot], box, 2));
      expect(drawn.flat().every(isIn(box))).toBe(true);
    }),
  );
});
