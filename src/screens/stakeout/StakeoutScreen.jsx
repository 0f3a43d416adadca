import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, IconButton, PickerButton, Row, Text} from '../../components/index.js';
import KeyedPointModal from '../../components/points/KeyedPointModal.jsx';
import PointPickerModal from '../../components/points/PointPickerModal.jsx';
import GuidanceModal from '../../components/stakeout/GuidanceModal.jsx';
import StakePanel from '../../components/stakeout/StakePanel.jsx';
import StakePlan, {targetOverlays} from '../../components/stakeout/StakePlan.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {usePointStakeout} from '../../hooks/stakeout/usePointStakeout.js';
import {useModal} from '../../hooks/useModal.js';
import {formatMetres, joinParts} from '../../utils/format.js';

const StakeoutScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {target, setTarget, staking, next, hasOpen, takeNearest, handlePick} = usePointStakeout(
    route.params,
  );
  const modal = useModal();
  const showList = () => navigation.navigate('StakeList');
  const overlays = useMemo(() => targetOverlays(target), [target]);

  const onward = next
    ? {title: t('stake.next', {name: next.name}), onPress: () => setTarget(next)}
    : {title: t('stake.chooseTarget'), icon: 'flag', onPress: modal.opener('picker')};
  const elev = target?.elev != null && `Z ${formatMetres(target.elev)}`;

  return (
    <SurveyLayout
      title={t('stake.title')}
      plan={
        <StakePlan
          staking={staking}
          overlays={overlays}
          follow={Boolean(target)}
          onPick={handlePick}
        />
      }
      actions={[
        {icon: 'list', label: t('stakeList.title'), onPress: showList},
        {icon: 'options', label: t('guidance.title'), onPress: modal.opener('guidance')},
      ]}>
      <Row>
        <View style={layoutStyles.grow}>
          <PickerButton
            compact
            label={t('stake.target')}
            text={target && joinParts(target.name, target.code, elev)}
            disabled={staking.busy}
            onPress={modal.opener('picker')}
          />
        </View>
        <IconButton
          variant="filled"
          icon="footsteps"
          label={t('stake.nearest')}
          disabled={!hasOpen || staking.busy}
          onPress={takeNearest}
        />
      </Row>
      {target ? (
        <StakePanel staking={staking} target={target} onward={onward} />
      ) : (
        <>
          <Text tone="muted">{t('stake.chooseHint')}</Text>
          <Button large {...onward} />
        </>
      )}
      {modal.shown === 'picker' ? (
        <PointPickerModal
          title={t('stake.chooseTarget')}
          footer={
            <Button
              variant="tinted"
              icon="keypad"
              title={t('stake.keyIn')}
              onPress={modal.opener('keyed')}
            />
          }
          onChange={setTarget}
          onClose={modal.close}
        />
      ) : null}
      {modal.shown === 'keyed' ? (
        <KeyedPointModal onStored={setTarget} onClose={modal.close} />
      ) : null}
      {modal.shown === 'guidance' ? <GuidanceModal kind="point" onClose={modal.close} /> : null}
    </SurveyLayout>
  );
};

export default StakeoutScreen;
