import {useTranslation} from 'react-i18next';
import {useJobForm} from '../../hooks/job/useJobForm.js';
import {hasDatumShift, SITE_CRS_ID} from '../../survey/crs/index.js';
import CrsPicker from '../frames/CrsPicker.jsx';
import GeoidPicker from '../frames/GeoidPicker.jsx';
import MovementModal from '../frames/MovementModal.jsx';
import {Field, FormScreen, Hint, NumberField, Row, Section, TextField} from '../index.js';

const crsHint = (t, crsId) => {
  if (crsId === SITE_CRS_ID) return t('crs.siteDetail');
  return hasDatumShift(crsId) ? t('jobEditor.besselHint') : null;
};

const JobForm = ({projectId, job}) => {
  const {t} = useTranslation();
  const {form, chooseCrs, review} = useJobForm({projectId, job});
  return (
    <FormScreen form={form} title={t(job ? 'job.settings' : 'jobEditor.newTitle')}>
      <TextField
        name="name"
        icon="briefcase-outline"
        label={t('jobEditor.name')}
        autoFocus={!job}
      />
      <Field
        as={CrsPicker}
        name="crsId"
        allowSite
        hint={crsHint(t, form.values.crsId)}
        onChange={chooseCrs}
      />
      <Field as={GeoidPicker} name="geoid" projectId={projectId} />
      <NumberField
        name="antennaHeightM"
        icon="swap-vertical"
        label={t('jobEditor.antennaHeight')}
        hint={t('jobEditor.antennaHint')}
        unit="m"
      />
      <Section title={t('jobEditor.tolerances')}>
        <Row equal>
          <NumberField name="hTolM" label={t('jobEditor.hTol')} />
          <NumberField name="vTolM" label={t('jobEditor.vTol')} />
          <NumberField name="stakeTolM" label={t('jobEditor.stakeTol')} />
        </Row>
        <Hint>{t('jobEditor.tolerancesHint')}</Hint>
      </Section>
      <MovementModal review={review} />
    </FormScreen>
  );
};

export default JobForm;
