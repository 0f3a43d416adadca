import {dec} from '../../survey/decimal.js';
import {isStartEquation} from '../../survey/roads/editing.js';
import {ipName} from '../../survey/roads/ipTable.js';
import {vipCurve} from '../../survey/roads/profile.js';
import {roadOf} from '../../survey/roads/road.js';
import {
  formatStation,
  parseStation,
  readStation,
  stationLabel,
} from '../../survey/roads/stationText.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {COORDINATE_INPUTS} from '../../utils/pointInputs.js';
import {typedRoadStation, typedStation} from '../../utils/roadInputs.js';
import {message, typedNumber} from '../../utils/validation.js';

// Each table of an alignment, for the one editor that serves them all. Given `{t, alignment, style}`
// it says how to `describe` a row, and gives the `form` for one: its lines of fields, its first
// values, and the row that typed values make.

const OFF_THE_ENDS = {pastEnds: true};
const size = typedNumber({min: 0, max: 1e6, optional: true});
const percent = typedNumber({min: -100, max: 100});

const field = (name, label, rule, unit = 'm') => ({name, label, rule, unit});
const stationField = (name, label, rule) => ({name, label, rule, station: true});
const rowStation = (road, style) =>
  stationField('station', 'coordinate.station', typedRoadStation(road, style, OFF_THE_ENDS));

const ips = ({alignment}) => ({
  describe: ({n, e, radius, aIn, aOut}, index) => ({
    title: ipName(index, alignment.ips.length),
    subtitle: [
      `${formatMetres(n)}, ${formatMetres(e)}`,
      joinParts(
        radius > 0 && `R ${radius}`,
        (aIn > 0 || aOut > 0) && `A ${aIn ?? 0} / ${aOut ?? 0}`,
      ),
    ]
      .join('\n')
      .trim(),
  }),
  form: (row) => ({
    lines: [
      [
        field('n', 'coordinate.northing', COORDINATE_INPUTS.n),
        field('e', 'coordinate.easting', COORDINATE_INPUTS.e),
      ],
      [field('radius', 'alignment.radius', size)],
      [field('aIn', 'alignment.aIn', size), field('aOut', 'alignment.aOut', size)],
    ],
    values: row,
    toRow: (values) => values,
  }),
});

const curveLength = ({lengthIn, lengthOut}) => lengthIn && dec(lengthIn).plus(lengthOut).toString();

const withoutLength = size.test(
  'oneCurve',
  message('alignment.oneCurve'),
  (radius, {parent}) => !(radius > 0 && parent.length > 0),
);

const profile = ({alignment, style}) => {
  const road = roadOf(alignment);
  return {
    describe: (row) => ({
      title: stationLabel(road, row.station, style),
      subtitle: joinParts(
        formatMetres(row.elev),
        row.lengthIn && `L ${curveLength(row)}`,
        row.radius && `R ${row.radius}`,
      ),
    }),
    form: (row) => ({
      lines: [
        [rowStation(road, style)],
        [field('elev', 'coordinate.elev', typedNumber({min: -12_000, max: 12_000}))],
        [
          field('length', 'alignment.curveLength', size),
          field('radius', 'alignment.radius', withoutLength),
        ],
      ],
      values: row && {
        ...row,
        station: stationLabel(road, row.station, style),
        length: curveLength(row),
      },
      toRow: ({station, elev, ...curve}) => ({
        // An imported parabola with unequal halves keeps them until its length is changed.
        ...(row?.lengthIn && curve.length === curveLength(row) ? row : vipCurve(curve)),
        station: readStation(road, station, style, OFF_THE_ENDS),
        elev,
      }),
    }),
  };
};

const crossFalls = ({t, alignment, style}) => {
  const road = roadOf(alignment);
  return {
    describe: ({station, left, right}) => ({
      title: stationLabel(road, station, style),
      subtitle: joinParts(`${t('road.left')} ${left}%`, `${t('road.right')} ${right}%`),
    }),
    form: (row) => ({
      lines: [
        [rowStation(road, style)],
        [field('left', 'road.left', percent, '%'), field('right', 'road.right', percent, '%')],
      ],
      values: row && {...row, station: stationLabel(road, row.station, style)},
      toRow: (values) => ({
        ...values,
        station: readStation(road, values.station, style, OFF_THE_ENDS),
      }),
    }),
  };
};

const equations = ({alignment, style}) => {
  const roadBehind = (row) =>
    roadOf({
      ...alignment,
      equations: alignment.equations.filter(({station}) => !row || station - row.station < 0),
    });
  const labels = (row) => ({
    back: stationLabel(roadBehind(row), row.station, style),
    ahead: formatStation(row.ahead, style),
  });
  return {
    hides: (row) => isStartEquation(alignment, row),
    describe: (row) => ({title: `${labels(row).back} = ${labels(row).ahead}`}),
    form: (row) => ({
      lines: [
        [stationField('back', 'alignment.back', typedRoadStation(roadBehind(row), style))],
        [stationField('ahead', 'alignment.ahead', typedStation(style))],
      ],
      values: row && labels(row),
      toRow: ({back, ahead}) => ({
        ...row,
        station: readStation(roadBehind(row), back, style),
        ahead: parseStation(ahead, style),
      }),
    }),
  };
};

export const ALIGNMENT_TABLES = {ips, profile, crossFalls, equations};
