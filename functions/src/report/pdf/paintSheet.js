import {symbolShape} from '../sheets/symbols.js';

const POINTS_PER_MM = 72 / 25.4;
const USUAL_WEIGHT_MM = 0.18;

export const pageSizeOf = ({width, height}) => [width * POINTS_PER_MM, height * POINTS_PER_MM];

/** Paints a drawing sheet, at its true size, on the current page. */
export const paintSheet = ({doc, type}, sheet) => {
  const place = ({x, y}) => [x * POINTS_PER_MM, (sheet.paper.height - y) * POINTS_PER_MM];

  const path = ({colour, weightMm = USUAL_WEIGHT_MM}, spots, {closed} = {}) => {
    doc.lineWidth(weightMm * POINTS_PER_MM).strokeColor(colour);
    spots.forEach((spot, i) => doc[i ? 'lineTo' : 'moveTo'](...place(spot)));
    if (closed) doc.closePath();
    doc.stroke();
  };

  const text = ({colour}, at, words, {size, align, upright}) => {
    const origin = place(at);
    if (upright) doc.save().rotate(-90, {origin});
    type.put(words, ...origin, {size: size * POINTS_PER_MM, align, colour});
    if (upright) doc.restore();
  };

  const symbol = (ink, at, name) => {
    const {paths, radii} = symbolShape(name);
    const moved = ({x, y}) => ({x: at.x + x, y: at.y + y});
    paths.forEach((spots) => path(ink, spots.map(moved)));
    doc.lineWidth(USUAL_WEIGHT_MM * POINTS_PER_MM).strokeColor(ink.colour);
    radii.forEach((radius) => doc.circle(...place(at), radius * POINTS_PER_MM).stroke());
  };

  const within = ({x, y, width, height}, draw) => {
    doc
      .save()
      .rect(...place({x, y: y + height}), ...pageSizeOf({width, height}))
      .clip();
    draw();
    doc.restore();
  };

  doc.save().lineJoin('round').lineCap('round');
  sheet.draw({
    path,
    text,
    symbol,
    within,
    surveyLine: (line, trace) => path({colour: line.colour, weightMm: 0.25}, trace(), line),
    surveyPoint: () => {},
    hiddenText: () => {},
  });
  doc.restore();
};
