import {memo, useMemo} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {inkColour} from '../../css/planInks.js';
import {placeLabels} from '../../survey/plan/labels.js';
import {markPath, PATH_UNITS, strokePath} from '../../utils/svgPaths.js';
import SketchLabel from './SketchLabel.jsx';

const DASHES = [6 * PATH_UNITS, 6 * PATH_UNITS];

const SketchPaths = memo(({sketch: {key, strokes, marks}, theme}) => {
  const paths = [
    ...Array.from(strokes, ([id, stroke]) => ({...stroke, id, d: strokePath(stroke.paths)})),
    ...Array.from(marks, ([id, mark]) => ({...markPath(mark), id, ink: mark.ink})),
  ].filter(({d}) => d);
  return (
    <G testID={`sketch-${key}`}>
      {paths.map(({id, d, ink, weight, dashed}) => (
        <Path
          key={id}
          d={d}
          fill="none"
          stroke={inkColour(ink, theme)}
          strokeWidth={weight * PATH_UNITS}
          strokeDasharray={dashed ? DASHES : undefined}
          strokeLinecap={weight > 1.5 ? 'round' : 'square'}
          strokeLinejoin={weight > 1.5 ? 'round' : 'bevel'}
        />
      ))}
    </G>
  );
});

/** Draws sketches, bottom first, with their labels on top. */
const SketchSvg = ({sketches, view, theme}) => {
  const labels = useMemo(() => placeLabels(sketches, view), [sketches, view]);
  return (
    <Svg aria-hidden width={view.width} height={view.height}>
      <G transform={`scale(${1 / PATH_UNITS})`}>
        {sketches.map((sketch) => (
          <SketchPaths key={sketch.key} sketch={sketch} theme={theme} />
        ))}
      </G>
      {labels.map(({lines, ...label}) => (
        <SketchLabel
          key={`${label.x} ${label.y} ${label.column} ${label.top} ${label.angleRad}`}
          {...label}
          text={lines.join('\n')}
          theme={theme}
        />
      ))}
    </Svg>
  );
};

export default memo(SketchSvg);
