import {useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {usePlanGestures} from '../../hooks/plan/usePlanGestures.js';
import {useWheelZoom} from '../../hooks/plan/useWheelZoom.js';
import {sketchGrid, sketchOverlays} from '../../survey/plan/overlays.js';
import {createSketcher} from '../../survey/plan/scene.js';
import SketchSvg from './SketchSvg.jsx';
import Sliding from './Sliding.jsx';

/** Drawn beyond each edge, for a pan to bring in. */
const MARGIN = 120;

/** A scene under the fingers. `renderAbove(view)` adds things that move by themselves. */
const PlanCanvas = ({sources, overlays, isOn, grid, theme, label, renderAbove, ...handling}) => {
  const {size, camera} = handling;
  const {settled, moving} = camera;
  const gesture = usePlanGestures(handling);
  const handleWheel = useWheelZoom(handling);

  const view = useMemo(
    () => ({...settled, width: size.width + 2 * MARGIN, height: size.height + 2 * MARGIN}),
    [settled, size],
  );
  const sketchScene = useMemo(() => createSketcher(view, isOn), [view, isOn]);
  const backdrop = useMemo(() => (grid ? [sketchGrid(view)] : []), [grid, view]);
  const sketches = useMemo(
    () => [...backdrop, ...sketchScene(sources), sketchOverlays(overlays, view)],
    [backdrop, sketchScene, sources, overlays, view],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={styles.canvas} onWheel={handleWheel}>
        {/* A new key swaps the picture and its offset in the same frame. */}
        <Sliding key={JSON.stringify(settled)} drawnFor={settled} moving={moving} margin={MARGIN}>
          <SketchSvg sketches={sketches} view={view} theme={theme} />
          {renderAbove?.(view)}
        </Sliding>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  canvas: {flex: 1, overflow: 'hidden'},
});

export default PlanCanvas;
