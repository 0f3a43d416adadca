import {useField} from 'formik';
import {useTranslation} from 'react-i18next';

/** `{value, onChange, error}` for a control inside a form, with the error translated. */
export const useFormField = (name) => {
  const {t} = useTranslation();
  const [{value}, {touched, error}, {setValue}] = useField(name);
  return {value, onChange: setValue, error: touched && error ? t(error.key, error.params) : null};
};
