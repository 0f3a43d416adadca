import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useServices} from '../../context/ServicesContext.jsx';
import {useForm} from '../../hooks/useForm.js';
import {crsIdInput, projectNameInput} from '../../utils/teamInputs.js';
import CrsPicker from '../frames/CrsPicker.jsx';
import {Field, FormModal, TextField} from '../index.js';

const SCHEMA = object({name: projectNameInput, defaultCrsId: crsIdInput});

// No system is chosen beforehand: a neighbouring belt gives coordinates that look right.
const BLANK = {name: '', defaultCrsId: ''};

const NewProjectModal = ({onClose}) => {
  const {t} = useTranslation();
  const {projects} = useServices();
  const form = useForm({
    schema: SCHEMA,
    initialValues: BLANK,
    onSubmit: async (values) => {
      await projects.create(values);
      onClose();
    },
  });
  return (
    <FormModal
      form={form}
      title={t('projects.new')}
      submitLabel={t('projects.create')}
      onClose={onClose}>
      <TextField autoFocus name="name" label={t('projects.name')} icon="map-outline" />
      <Field
        as={CrsPicker}
        name="defaultCrsId"
        label={t('projects.defaultCrs')}
        hint={t('projects.defaultCrsHint')}
      />
    </FormModal>
  );
};

export default NewProjectModal;
