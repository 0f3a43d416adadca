import {useTranslation} from 'react-i18next';
import {Banner, Button, Screen} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import {useDrawnLine} from '../../hooks/roads/useDrawnLine.js';
import {useLineOverlays} from '../../hooks/roads/useRoadOverlay.js';

const AlignmentFromDrawingScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {line, take, reverse} = useDrawnLine();
  const overlays = useLineOverlays(line);
  return (
    <Screen
      title={t('alignment.fromDrawing')}
      subtitle={line?.name}
      scroll={false}
      actions={[line && {icon: 'swap-horizontal', label: t('lineStake.reverse'), onPress: reverse}]}
      footer={
        <Button
          title={t('alignment.useLine')}
          disabled={!line}
          onPress={() => navigation.replace('Alignment', {alignment: line})}
        />
      }>
      <Banner
        flush
        message={t('alignment.fromDrawingDetail')}
        action={{label: t('drawings.title'), onPress: () => navigation.navigate('Drawings')}}
      />
      <JobPlan overlays={overlays} onPick={({entity}) => entity && take(entity)} />
    </Screen>
  );
};

export default AlignmentFromDrawingScreen;
