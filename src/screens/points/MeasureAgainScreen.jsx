import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import KnownPointPlan from '../../components/checks/KnownPointPlan.jsx';
import LiveDifferences from '../../components/checks/LiveDifferences.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import PoleHeightInput from '../../components/survey/PoleHeightInput.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useShot} from '../../hooks/survey/useShot.js';
import {useJob, useJobPoint} from '../../hooks/useJob.js';
import {turnedShift} from '../../survey/offsetShot.js';

/** Leads back to where the pole stood for a point, and replaces what was observed there. */
const MeasureAgainScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {deriver} = useJob();
  const point = useJobPoint(route.params.pointId);
  const shot = useShot();
  const stood = useMemo(() => {
    const place = point && deriver.position(point.observation);
    return place?.n == null ? null : {...place, name: point.name};
  }, [point, deriver]);

  const keptFields = (position, {observation}) => {
    const {name, code, kind, shift, section = null, station = null, offset = null} = point;
    const turnRad =
      deriver.referenceAzimuth(point.observation) - deriver.referenceAzimuth(observation);
    return {
      name,
      code,
      kind,
      section,
      station,
      offset,
      shift: shift ? turnedShift(shift, turnRad) : null,
    };
  };

  const handleMeasure = async () => {
    if (await shot.take(keptFields, {kind: point.kind, replace: point})) navigation.goBack();
  };

  return (
    <SurveyLayout
      title={t('point.measureAgain')}
      subtitle={point?.name}
      plan={<KnownPointPlan known={stood} />}>
      <LiveDifferences known={stood} />
      <PoleHeightInput />
      <MeasureButton shot={shot} disabled={!point} onPress={handleMeasure} />
    </SurveyLayout>
  );
};

export default MeasureAgainScreen;
