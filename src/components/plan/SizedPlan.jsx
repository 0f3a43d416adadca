import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext.jsx';
import {darkTheme, SPACE} from '../../css/theme.js';
import {useFraming} from '../../hooks/plan/useFraming.js';
import {useLayerSwitches} from '../../hooks/plan/useLayerSwitches.js';
import {usePlanCamera} from '../../hooks/plan/usePlanCamera.js';
import {useSatellite} from '../../hooks/plan/useSatellite.js';
import {useScene} from '../../hooks/plan/useScene.js';
import {useJob} from '../../hooks/useJob.js';
import {basemapCamera} from '../../survey/plan/basemap.js';
import {unionOf} from '../../survey/plan/bounds.js';
import {highlightOf, overlayBounds} from '../../survey/plan/overlays.js';
import {pickAt, sceneBounds} from '../../survey/plan/scene.js';
import Imagery from './Imagery.jsx';
import InspectCard from './InspectCard.jsx';
import LiveMarker from './LiveMarker.jsx';
import PlanCanvas from './PlanCanvas.jsx';
import PlanControls from './PlanControls.jsx';
import PlanLegend from './PlanLegend.jsx';
import PlanNotice from './PlanNotice.jsx';

const NONE = [];

/** `JobPlan`, once it knows its size. */
const SizedPlan = ({size, overlays = NONE, focus, follow = false, onPick}) => {
  const {t} = useTranslation();
  const appTheme = useTheme();
  const {frame} = useJob();
  const {sources, notices} = useScene();
  const {isOn} = useLayerSwitches();
  const satellite = useSatellite();
  const camera = usePlanCamera();
  const [inspected, setInspected] = useState(null);

  const guideTargets = overlays.filter(({type}) => type === 'guide').map(({to}) => to);
  const bounds = useMemo(
    () => unionOf([sceneBounds(sources, isOn), overlayBounds(overlays)]),
    [sources, isOn, overlays],
  );
  const framing = useFraming({camera, size, bounds, focus, guideTargets, follow});
  const drawnOverlays = useMemo(
    () => (inspected ? overlays.concat(highlightOf(inspected, frame)) : overlays),
    [overlays, inspected, frame],
  );

  const placing = satellite.shown ? basemapCamera(frame, camera.settled) : null;
  // Imagery is dark, whatever the app's theme.
  const theme = placing ? darkTheme : appTheme;

  const handleTap = (spot) => {
    const hit = pickAt(sources, {...camera.moving.get(), ...size}, spot, isOn);
    if (!onPick) setInspected(hit);
    else if (hit) onPick(hit);
  };

  return (
    <View style={[StyleSheet.absoluteFill, {backgroundColor: theme.colors.page}]}>
      {placing ? <Imagery basemap={satellite.basemap} placing={placing} camera={camera} /> : null}
      <PlanCanvas
        label={t('plan.canvas')}
        sources={sources}
        overlays={drawnOverlays}
        isOn={isOn}
        grid={!placing}
        theme={theme}
        size={size}
        camera={camera}
        onGrab={framing.release}
        onTap={handleTap}
        renderAbove={(view) => <LiveMarker view={view} guideTargets={guideTargets} theme={theme} />}
      />
      <PlanControls framing={framing} height={size.height} />
      <View style={styles.foot}>
        <PlanNotice notices={notices} />
        {inspected ? (
          <InspectCard hit={inspected} onClose={() => setInspected(null)} />
        ) : (
          <PlanLegend scale={camera.settled.scale} credit={placing && satellite.basemap.credit} />
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: SPACE.sm,
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
});

export default SizedPlan;
