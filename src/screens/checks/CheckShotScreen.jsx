import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CheckRow from '../../components/checks/CheckRow.jsx';
import Differences from '../../components/checks/Differences.jsx';
import {List, Row, SheetModal} from '../../components/index.js';
import PointPicker from '../../components/points/PointPicker.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import PoleHeightInput from '../../components/survey/PoleHeightInput.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useCheckShot} from '../../hooks/checks/useCheckShot.js';
import {useLivePosition} from '../../hooks/useLivePosition.js';
import {compareWithKnown} from '../../survey/checks/checkShot.js';

const LiveDifferences = ({known, rules}) => {
  const position = useLivePosition();
  return <Differences deltas={position && known && compareWithKnown(position, known, rules)} />;
};

const CheckShotScreen = () => {
  const {t} = useTranslation();
  const {shot, checks, rules, known, setKnown, measure} = useCheckShot();
  const [listing, setListing] = useState(false);
  const closeList = () => setListing(false);
  const overlays = useMemo(
    () =>
      known
        ? [
            {type: 'guide', to: known},
            {type: 'marker', at: known, label: known.name, tone: 'info'},
          ]
        : [],
    [known],
  );

  return (
    <SurveyLayout
      title={t('checks.title')}
      plan={overlays && null}
      actions={[
        checks.length > 0 && {
          icon: 'list',
          label: t('checks.list'),
          onPress: () => setListing(true),
        },
      ]}>
      <LiveDifferences known={known} rules={rules} />
      <Row style={styles.inputs}>
        <View style={styles.known}>
          <PointPicker compact label={t('checks.known')} value={known} onChange={setKnown} />
        </View>
        <View style={styles.height}>
          <PoleHeightInput />
        </View>
      </Row>
      <MeasureButton
        shot={shot}
        icon="shield-checkmark"
        title={t('checks.measure')}
        disabled={!known}
        onPress={measure}
      />
      {listing ? (
        <SheetModal tall title={t('checks.list')} onClose={closeList}>
          <List
            items={checks}
            renderRow={(check) => <CheckRow point={check} onOpen={closeList} />}
          />
        </SheetModal>
      ) : null}
    </SurveyLayout>
  );
};

const styles = StyleSheet.create({
  inputs: {alignItems: 'flex-start'},
  known: {flex: 2},
  height: {flex: 1},
});

export default CheckShotScreen;
