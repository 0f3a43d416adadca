import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, Row, Text} from '../../components/index.js';
import PegStepper from '../../components/roads/PegStepper.jsx';
import RoadMenu from '../../components/roads/RoadMenu.jsx';
import RoadPosition from '../../components/roads/RoadPosition.jsx';
import WithAlignment from '../../components/roads/WithAlignment.jsx';
import GuidanceModal from '../../components/stakeout/GuidanceModal.jsx';
import StakePanel from '../../components/stakeout/StakePanel.jsx';
import StakePlan, {targetOverlays} from '../../components/stakeout/StakePlan.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {SPACE} from '../../css/theme.js';
import {useRoadOverlay} from '../../hooks/roads/useRoadOverlay.js';
import {useRoadStakeout} from '../../hooks/roads/useRoadStakeout.js';
import {useModal} from '../../hooks/useModal.js';
import {formatOffset} from '../../utils/describeStake.js';
import {formatMetres} from '../../utils/format.js';

/** With no cross-fall, an offset peg is levelled against the centreline, and says so. */
const describeDesign = (t, alignment, offset, elev) => {
  if (elev == null) return t('stake.noDesignElev');
  const atCentre = Number(offset) !== 0 && alignment.crossFalls.length === 0;
  return t(atCentre ? 'road.designAtCentre' : 'road.design', {elev: formatMetres(elev)});
};

const RoadStakeout = ({title, alignment}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {peg, target, done, staking, side, offsets, next} = useRoadStakeout(alignment);
  const modal = useModal();
  const centreline = useRoadOverlay(alignment, peg.station);
  const overlays = useMemo(() => [centreline, ...targetOverlays(target)], [centreline, target]);

  const showStaked = () => navigation.navigate('StakeList', {staked: true});
  const onward = next
    ? {title: t('stake.next', {name: next.name}), onPress: next.go}
    : {title: t('road.endReached'), icon: 'list', onPress: showStaked};

  // Pressing the side that is already chosen edits its offset.
  const renderSide = ([name, offset]) => (
    <Chip
      key={name}
      role="radio"
      label={name === 'centre' ? t('road.centre') : formatOffset(t, offset)}
      selected={name === side}
      disabled={staking.busy}
      style={styles.side}
      onPress={() => (name === side ? modal.show('peg') : peg.change({offset}))}
    />
  );

  return (
    <SurveyLayout
      title={title}
      subtitle={alignment.name}
      plan={<StakePlan follow staking={staking} overlays={overlays} />}
      actions={[
        {icon: 'list', label: t('stakeList.title'), onPress: showStaked},
        {
          icon: 'ellipsis-vertical',
          label: t('common.more'),
          disabled: staking.busy,
          onPress: modal.opener('menu'),
        },
      ]}>
      <PegStepper
        peg={peg}
        label={t('coordinate.station')}
        done={done}
        disabled={staking.busy}
        onEdit={modal.opener('peg')}
      />
      <Row equal role="radiogroup" aria-label={t('coordinate.offset')}>
        {Object.entries(offsets).map(renderSide)}
      </Row>
      <Row spread>
        <RoadPosition alignment={alignment} peg={peg} />
        <Text variant="label" maxFontSizeMultiplier={1.1}>
          {describeDesign(t, alignment, peg.offset, target?.elev)}
        </Text>
      </Row>
      <StakePanel staking={staking} target={target} onward={onward} />
      <RoadMenu
        title={title}
        peg={peg}
        modal={modal}
        items={[{icon: 'options', label: t('guidance.title'), onPress: modal.opener('guidance')}]}
      />
      {modal.shown === 'guidance' ? <GuidanceModal kind="road" onClose={modal.close} /> : null}
    </SurveyLayout>
  );
};

const RoadStakeoutScreen = () => {
  const {t} = useTranslation();
  return <WithAlignment title={t('road.title')} work={RoadStakeout} />;
};

const styles = StyleSheet.create({side: {paddingHorizontal: SPACE.xs}});

export default RoadStakeoutScreen;
