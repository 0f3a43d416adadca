import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import CheckRow from '../../components/checks/CheckRow.jsx';
import KnownPointPlan from '../../components/checks/KnownPointPlan.jsx';
import LiveDifferences from '../../components/checks/LiveDifferences.jsx';
import {List, Row, SheetModal} from '../../components/index.js';
import PointPicker from '../../components/points/PointPicker.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import PoleHeightInput from '../../components/survey/PoleHeightInput.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useCheckShot} from '../../hooks/checks/useCheckShot.js';

const CheckShotScreen = () => {
  const {t} = useTranslation();
  const {shot, checks, known, setKnown, measure} = useCheckShot();
  const [listing, setListing] = useState(false);
  const closeList = () => setListing(false);
  const handlePick = ({point}) => point && !shot.measuring && setKnown(point);

  return (
    <SurveyLayout
      title={t('checks.title')}
      plan={<KnownPointPlan known={known} onPick={handlePick} />}
      actions={[
        checks.length > 0 && {
          icon: 'list',
          label: t('checks.list'),
          onPress: () => setListing(true),
        },
      ]}>
      <LiveDifferences known={known} />
      <Row top>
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

const styles = StyleSheet.create({known: {flex: 2}, height: {flex: 1}});

export default CheckShotScreen;
