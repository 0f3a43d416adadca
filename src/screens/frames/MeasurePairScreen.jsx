import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Row} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import KeyedPointModal from '../../components/points/KeyedPointModal.jsx';
import PointPicker from '../../components/points/PointPicker.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import PoleHeightInput from '../../components/survey/PoleHeightInput.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useLocalizationDraft} from '../../hooks/frames/useLocalizationDraft.js';
import {useActiveInstrument} from '../../hooks/instruments/useInstruments.js';
import {useShot} from '../../hooks/survey/useShot.js';
import {useAction} from '../../hooks/useAction.js';
import {useJob} from '../../hooks/useJob.js';
import {makePair, shotNameFor} from '../../survey/localization/pairs.js';

/** Walks the control: each shot on a known point is stored, and becomes a pair. */
const MeasurePairScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {points} = useServices();
  const {job} = useJob();
  const {draft, addPairs} = useLocalizationDraft();
  const shot = useShot();
  const withGnss = useActiveInstrument() === 'gnss';
  const [known, setKnown] = useState(null);
  const [keying, setKeying] = useState(false);

  const [handleMeasure] = useAction(async () => {
    const name = await points.freeName(job.id, shotNameFor(known));
    const point = await shot.take({name, kind: 'control'}, {forLocalization: true});
    if (!point) return;
    await addPairs([makePair(known, point)]);
    setKnown(null);
  });

  const overlays = useMemo(() => {
    const paired = draft.pairs.map(({grid}) => ({type: 'marker', at: grid, tone: 'success'}));
    return known ? [...paired, {type: 'marker', at: known, tone: 'warning'}] : paired;
  }, [draft, known]);

  return (
    <SurveyLayout
      title={t('localization.measureTitle')}
      subtitle={t('localization.pairCount', {count: draft.pairs.length})}
      actions={[
        {icon: 'keypad', label: t('localization.keyKnown'), onPress: () => setKeying(true)},
        {icon: 'checkmark', label: t('common.done'), onPress: navigation.goBack},
      ]}
      plan={
        <JobPlan overlays={overlays} focus={known} onPick={({point}) => point && setKnown(point)} />
      }>
      {withGnss ? null : <Banner tone="warning" message={t('localization.needsGnss')} />}
      <Row equal>
        <PointPicker compact label={t('localization.known')} value={known} onChange={setKnown} />
        <PoleHeightInput />
      </Row>
      <MeasureButton shot={shot} disabled={!known || !withGnss} onPress={handleMeasure} />
      {keying ? (
        <KeyedPointModal
          initial={{name: ''}}
          onStored={setKnown}
          onClose={() => setKeying(false)}
        />
      ) : null}
    </SurveyLayout>
  );
};

export default MeasurePairScreen;
