import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useDiscardQuestion} from '../../hooks/useDiscardGuard.js';
import Button from '../Button.jsx';
import SheetModal from '../SheetModal.jsx';

/** A sheet for a short `useForm` form. */
const FormModal = ({form, submitLabel, onClose, ...sheet}) => {
  const {t} = useTranslation();
  const mayDiscard = useDiscardQuestion();

  const handleClose = async () => {
    if (!form.dirty || (await mayDiscard())) onClose();
  };

  const title = submitLabel ?? t('common.save');
  return (
    <FormikProvider value={form}>
      <SheetModal
        onClose={handleClose}
        footer={<Button title={title} busy={form.isSubmitting} onPress={form.handleSubmit} />}
        {...sheet}
      />
    </FormikProvider>
  );
};

export default FormModal;
