export const COLOURS = {
  red: '#DC2626',
  orange: '#EA580C',
  yellow: '#CA8A04',
  green: '#16A34A',
  cyan: '#0891B2',
  blue: '#2563EB',
  magenta: '#C026D3',
  brown: '#92400E',
  grey: '#6B7280',
};

const {red, orange, yellow, green, cyan, blue, magenta, brown, grey} = COLOURS;

/** What a project uses until it saves a list. Their descriptions are in the translations. */
export const STARTER_CODES = [
  ['GL', 'point', 'GROUND', brown, 'plus'],
  ['EP', 'line', 'ROAD-EDGE', red, 'dot'],
  ['CL', 'line', 'ROAD-CENTRE', yellow, 'dot'],
  ['KB', 'line', 'ROAD-KERB', orange, 'dot'],
  ['SW', 'line', 'ROAD-FOOTPATH', grey, 'dot'],
  ['GR', 'line', 'ROAD-GUARDRAIL', grey, 'dot'],
  ['BLD', 'area', 'BUILDING', magenta, 'dot'],
  ['CON', 'area', 'CONCRETE', grey, 'dot'],
  ['GH', 'area', 'GREENHOUSE', cyan, 'dot'],
  ['WL', 'line', 'WALL', magenta, 'dot'],
  ['RW', 'line', 'RETAINING-WALL', magenta, 'dot'],
  ['FN', 'line', 'FENCE', green, 'cross'],
  ['TOP', 'line', 'SLOPE-TOP', brown, 'dot'],
  ['TOE', 'line', 'SLOPE-TOE', brown, 'dot'],
  ['DT', 'line', 'DITCH', blue, 'dot'],
  ['WE', 'line', 'WATER-EDGE', blue, 'dot'],
  ['PAD', 'area', 'PADDY', green, 'dot'],
  ['FLD', 'area', 'FIELD', yellow, 'dot'],
  ['BND', 'line', 'BOUNDARY', red, 'square'],
  ['MH', 'point', 'MANHOLE', cyan, 'circle'],
  ['CB', 'point', 'CATCH-BASIN', cyan, 'square'],
  ['WV', 'point', 'VALVE', blue, 'diamond'],
  ['FH', 'point', 'HYDRANT', red, 'diamond'],
  ['PP', 'point', 'POWER-POLE', orange, 'circle'],
  ['LP', 'point', 'STREET-LIGHT', yellow, 'circle'],
  ['SG', 'point', 'SIGN', blue, 'square'],
  ['TR', 'point', 'TREE', green, 'circle'],
  ['GV', 'point', 'GRAVE', grey, 'cross'],
  ['CP', 'point', 'CONTROL', red, 'triangle'],
  ['BM', 'point', 'BENCHMARK', red, 'square'],
].map(([code, type, layer, colour, symbol]) => ({
  code,
  description: '',
  type,
  layer,
  colour,
  symbol,
}));

export const STARTER_FAVOURITES = ['GL', 'EP', 'CL', 'KB', 'BLD', 'FN', 'MH', 'TR'];
