import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, useTheme} from '../../context/ThemeContext.jsx';
import {RADIUS, SPACE} from '../../css/theme.js';
import {useSize} from '../../hooks/useSize.js';
import {unionOf} from '../../survey/plan/bounds.js';
import {fitted, HOME, panned} from '../../survey/plan/camera.js';
import {overlayBounds, sketchGrid, sketchOverlays} from '../../survey/plan/overlays.js';
import {createSketcher, sceneBounds, switchReader} from '../../survey/plan/scene.js';
import PlanLegend from './PlanLegend.jsx';
import SketchSvg from './SketchSvg.jsx';

const NONE = [];
const PADDING = {x: 40, y: 26};
/** Content sits this far above the middle, to keep clear of the scale bar. */
const LIFT = 12;
const asSaved = switchReader({});

const compose = (sources, overlays, size) => {
  const bounds = unionOf([sceneBounds(sources, asSaved), overlayBounds(overlays)]);
  const view = {...panned(fitted(bounds, size, PADDING) ?? HOME, 0, -LIFT), ...size};
  const scene = createSketcher(view, asSaved)(sources);
  return {view, sketches: [sketchGrid(view), ...scene, sketchOverlays(overlays, view)]};
};

/** A small, still plan of `overlays` or `sources`, for a preview. */
const Plot = ({overlays = NONE, sources = NONE, height = 200}) => {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const [size, handleLayout] = useSize();
  const picture = useMemo(
    () => size && compose(sources, overlays, size),
    [sources, overlays, size],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('plan.preview')}
      style={[styles.plot, {height}]}
      onLayout={handleLayout}>
      {picture ? (
        <>
          <View style={styles.picture}>
            <SketchSvg {...picture} theme={theme} />
          </View>
          <View style={styles.legend}>
            <PlanLegend scale={picture.view.scale} />
          </View>
        </>
      ) : null}
    </View>
  );
};

const useStyles = makeStyles(({colors}) => ({
  plot: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.page,
  },
  picture: {position: 'absolute', top: 0, left: 0},
  legend: {position: 'absolute', left: SPACE.xs, bottom: 0},
}));

export default Plot;
