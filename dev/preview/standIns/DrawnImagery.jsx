import {memo} from 'react';

// Fields, lanes and roofs, one to each Web Mercator tile. Their edges run true north and they are
// tied to the globe, so a plan that drifts or turns against its basemap shows here too.

const FIELD_ZOOM = 20;
const LEAST_FIELD_POINTS = 48;
const FIELDS = ['#2F4A2B', '#3B5531', '#4A5A34', '#565236', '#34462F', '#43502F', '#4E4632'];
const LANE = '#62615A';
const ROOF = '#56606B';

const noise = (column, row) => (Math.imul(column, 73856093) ^ Math.imul(row, 19349663)) >>> 4;

const Field = ({x, y, size, seed}) => (
  <g transform={`translate(${x} ${y}) scale(${size})`}>
    <rect
      width={1}
      height={1}
      fill={FIELDS[seed % FIELDS.length]}
      stroke={LANE}
      strokeWidth={0.03}
    />
    {seed % 5 === 0 ? <rect x={0.2} y={0.25} width={0.4} height={0.3} fill={ROOF} /> : null}
  </g>
);

const DrawnImagery = ({lat, lon, headingDeg, zoom}) => {
  const level = Math.min(FIELD_ZOOM, Math.floor(zoom + Math.log2(256 / LEAST_FIELD_POINTS)));
  const size = 256 * 2 ** (zoom - level);
  const x = (lon / 360 + 0.5) * 2 ** level;
  const y = (0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** level;
  const reach = Math.ceil(Math.hypot(window.innerWidth, window.innerHeight) / 2 / size);
  const around = (centre) =>
    Array.from({length: 2 * reach + 1}, (_, i) => Math.floor(centre) + i - reach);
  const fieldAt = (column, row) => (
    <Field
      key={`${column} ${row}`}
      x={(column - x) * size}
      y={(row - y) * size}
      size={size}
      seed={noise(column, row)}
    />
  );
  return (
    <svg width="100%" height="100%">
      <svg x="50%" y="50%" overflow="visible">
        <g transform={`rotate(${-headingDeg})`}>
          {around(x).flatMap((column) => around(y).map((row) => fieldAt(column, row)))}
        </g>
      </svg>
    </svg>
  );
};

export default memo(DrawnImagery);
