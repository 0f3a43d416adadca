import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, PickerButton, Row, Text} from '../../components/index.js';
import TwoPointsModal from '../../components/roads/TwoPointsModal.jsx';
import GuidanceModal from '../../components/stakeout/GuidanceModal.jsx';
import ParallelModal from '../../components/stakeout/ParallelModal.jsx';
import StakePanel from '../../components/stakeout/StakePanel.jsx';
import StakePlan from '../../components/stakeout/StakePlan.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useLineOverlays} from '../../hooks/roads/useRoadOverlay.js';
import {useLineStakeout} from '../../hooks/stakeout/useLineStakeout.js';
import {formatOffset} from '../../utils/describeStake.js';

const LineStakeoutScreen = () => {
  const {t} = useTranslation();
  const [offset, setOffset] = useState('0');
  const {line, start, takePoints, reverse, staking, handlePick} = useLineStakeout(offset);
  const overlays = useLineOverlays(line);
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const open = (name) => () => setModal(name);
  const disabled = staking.busy;

  return (
    <SurveyLayout
      title={t('lineStake.title')}
      plan={
        <StakePlan
          staking={staking}
          overlays={overlays}
          follow={Boolean(line)}
          onPick={handlePick}
        />
      }
      actions={[
        line && {
          icon: 'swap-horizontal',
          label: t('lineStake.reverse'),
          disabled,
          onPress: reverse,
        },
        {icon: 'options', label: t('guidance.title'), onPress: open('guidance')},
      ]}>
      {line ? (
        <>
          <Row equal>
            <PickerButton
              compact
              label={t('lineStake.line')}
              text={line.name}
              disabled={disabled}
              onPress={open('points')}
            />
            <PickerButton
              compact
              label={t('lineStake.parallel')}
              text={formatOffset(t, offset)}
              disabled={disabled}
              onPress={open('parallel')}
            />
          </Row>
          <StakePanel
            staking={staking}
            target={start}
            onward={{title: t('lineStake.goOn'), onPress: staking.resume}}
          />
        </>
      ) : (
        <>
          <Text tone="muted">{t('lineStake.chooseHint')}</Text>
          <Button large icon="analytics" title={t('lineStake.choose')} onPress={open('points')} />
        </>
      )}
      {modal === 'points' && <TwoPointsModal onChoose={takePoints} onClose={close} />}
      {modal === 'parallel' && (
        <ParallelModal value={offset} onChange={setOffset} onClose={close} />
      )}
      {modal === 'guidance' && <GuidanceModal kind="line" onClose={close} />}
    </SurveyLayout>
  );
};

export default LineStakeoutScreen;
