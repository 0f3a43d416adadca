import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {IconButton} from '../index.js';
import LayersModal from './LayersModal.jsx';

const ZOOM_STEP = 2;
/** Under this height three buttons do not stack, so they run along the top. */
const LEAST_COLUMN_HEIGHT = 200;

const Control = (props) => <IconButton variant="floating" {...props} />;

const PlanControls = ({framing: {mode, choose, zoomBy}, height}) => {
  const {t} = useTranslation();
  const located = useLivePosition(Boolean);
  const [layersOpen, setLayersOpen] = useState(false);
  const following = located && mode === 'follow';
  const group = [styles.group, height < LEAST_COLUMN_HEIGHT && styles.flat];
  return (
    <>
      <View style={[group, styles.left]}>
        <Control icon="add" label={t('plan.zoomIn')} onPress={() => zoomBy(ZOOM_STEP)} />
        <Control icon="remove" label={t('plan.zoomOut')} onPress={() => zoomBy(1 / ZOOM_STEP)} />
      </View>
      <View style={[group, styles.right]}>
        <Control
          icon="layers-outline"
          label={t('plan.layers')}
          onPress={() => setLayersOpen(true)}
        />
        <Control icon="scan-outline" label={t('plan.fit')} onPress={() => choose('all')} />
        <Control
          icon={following ? 'navigate' : 'navigate-outline'}
          tone={following ? 'brand' : undefined}
          label={t(following ? 'plan.stopFollowing' : 'plan.follow')}
          disabled={!located}
          onPress={() => choose(following ? 'free' : 'follow')}
        />
      </View>
      {layersOpen ? <LayersModal onClose={() => setLayersOpen(false)} /> : null}
    </>
  );
};

const styles = StyleSheet.create({
  group: {position: 'absolute', top: SPACE.sm, gap: SPACE.xs, pointerEvents: 'box-none'},
  flat: {flexDirection: 'row'},
  left: {left: SPACE.sm},
  right: {right: SPACE.sm},
});

export default PlanControls;
