import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {Button, IconButton, Row} from '../index.js';
import MeasureButton from '../survey/MeasureButton.jsx';
import PoleHeightInput from '../survey/PoleHeightInput.jsx';
import GuideFigures from './GuideFigures.jsx';
import StakeResult from './StakeResult.jsx';

/**
 * The lower part of every stakeout sheet, for a `useStaking()`. After Stake it holds the result,
 * with `onward: {title, icon, onPress}` under the thumb.
 */
const StakePanel = ({staking, target, onward}) => {
  const {t} = useTranslation();
  const {kind, guide, shot, stake, result, resume} = staking;
  if (result) {
    return (
      <>
        <StakeResult title={t('stake.staked', {name: result.point.name})} result={result} />
        <Row>
          <IconButton
            large
            variant="filled"
            icon="refresh"
            label={t('stake.again')}
            onPress={resume}
          />
          <Button large icon="arrow-forward" style={layoutStyles.grow} {...onward} />
        </Row>
      </>
    );
  }
  return (
    <>
      <GuideFigures guide={guide} target={target} kind={kind} />
      <Row>
        <View style={styles.pole}>
          <PoleHeightInput />
        </View>
        <MeasureButton
          shot={shot}
          icon="flag"
          title={t('stake.stake')}
          disabled={!target}
          style={layoutStyles.grow}
          onPress={stake}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({pole: {width: 92}});

export default StakePanel;
