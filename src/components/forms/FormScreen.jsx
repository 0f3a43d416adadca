import {FormikProvider} from 'formik';
import {useTranslation} from 'react-i18next';
import {useDiscardGuard} from '../../hooks/useDiscardGuard.js';
import Button from '../Button.jsx';
import Screen from '../Screen.jsx';

/** A screen for a `useForm` form, with its submit button under the thumb, below any `notice`. */
const FormScreen = ({form, submitLabel, notice, ...screen}) => {
  const {t} = useTranslation();
  useDiscardGuard(form.dirty && !form.isSubmitting);
  const title = submitLabel ?? t('common.save');
  return (
    <FormikProvider value={form}>
      <Screen
        footer={
          <>
            {notice}
            <Button title={title} busy={form.isSubmitting} onPress={form.handleSubmit} />
          </>
        }
        {...screen}
      />
    </FormikProvider>
  );
};

export default FormScreen;
