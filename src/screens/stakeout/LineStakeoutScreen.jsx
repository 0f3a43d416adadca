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
import {useModal} from '../../hooks/useModal.js';
import {formatOffset} from '../../utils/describeStake.js';

const LineStakeoutScreen = () => {
  const {t} = useTranslation();
  const [offset, setOffset] = useState('0');
  const {line, start, takePoints, reverse, staking, handlePick} = useLineStakeout(offset);
  const overlays = useLineOverlays(line);
  const modal = useModal();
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
        {icon: 'options', label: t('guidance.title'), onPress: modal.opener('guidance')},
      ]}>
      {line ? (
        <>
          <Row equal>
            <PickerButton
              compact
              label={t('lineStake.line')}
              text={line.name}
              disabled={disabled}
              onPress={modal.opener('points')}
            />
            <PickerButton
              compact
              label={t('lineStake.parallel')}
              text={formatOffset(t, offset)}
              disabled={disabled}
              onPress={modal.opener('parallel')}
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
          <Button
            large
            icon="analytics"
            title={t('lineStake.choose')}
            onPress={modal.opener('points')}
          />
        </>
      )}
      {modal.shown === 'points' ? (
        <TwoPointsModal onChoose={takePoints} onClose={modal.close} />
      ) : null}
      {modal.shown === 'parallel' ? (
        <ParallelModal value={offset} onChange={setOffset} onClose={modal.close} />
      ) : null}
      {modal.shown === 'guidance' ? <GuidanceModal kind="line" onClose={modal.close} /> : null}
    </SurveyLayout>
  );
};

export default LineStakeoutScreen;
