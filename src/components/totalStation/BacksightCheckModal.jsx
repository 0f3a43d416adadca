import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {useInstrumentAction} from '../../hooks/totalStation/useInstrumentAction.js';
import {useForm} from '../../hooks/useForm.js';
import {useJob} from '../../hooks/useJob.js';
import {
  backsightOf,
  checkDifferences,
  isWithinTolerance,
} from '../../survey/totalStation/checks.js';
import {formatDms} from '../../utils/format.js';
import {TARGET_HEIGHT} from '../../utils/setupInputs.js';
import {Banner, DetailRow, FormModal, Text} from '../index.js';
import ReadingFields from './ReadingFields.jsx';
import SightDifferences from './SightDifferences.jsx';

const SCHEMA = object({targetHeightM: TARGET_HEIGHT});

const BacksightCheckModal = ({setup, station, onClose}) => {
  const {t} = useTranslation();
  const {totalStation} = useServices();
  const {job, deriver} = useJob();
  const [check, setCheck] = useState(null);
  const [measure] = useInstrumentAction((options, values) =>
    totalStation.checkBacksight({...values, ...options}),
  );
  const backsight = backsightOf(setup);
  const form = useForm({
    schema: SCHEMA,
    initialValues: {targetHeightM: backsight.targetHeightM, anglesOnly: backsight.slopeM == null},
    onSubmit: async (values, {resetForm}) => {
      setCheck(null);
      setCheck(await measure(values));
      resetForm({values});
    },
  });

  const differences =
    check && checkDifferences({setup, station, locate: deriver.setups.locate}, check);
  const passes = isWithinTolerance(differences, job);
  return (
    <FormModal
      form={form}
      title={t('setup.checkBacksight')}
      submitLabel={t('setup.measureBacksight')}
      onClose={onClose}>
      <Text>{t('setup.aimAt', {name: backsight.target?.name ?? t('setup.azimuthMark')})}</Text>
      <ReadingFields />
      {differences ? (
        <>
          <SightDifferences differences={differences} variant="heading" />
          <DetailRow label={t('setup.dAngle')} value={formatDms(differences.dAngleDeg)} />
          <Banner
            tone={passes ? 'success' : 'danger'}
            message={passes ? t('setup.checkPassed') : t('setup.checkFailed')}
          />
        </>
      ) : null}
    </FormModal>
  );
};

export default BacksightCheckModal;
