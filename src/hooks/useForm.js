import {useFormik} from 'formik';
import {useDialogs} from '../context/DialogContext.jsx';

/** Formik, with `onSubmit` given the values as `schema` casts them, and its failure shown. */
export const useForm = ({schema, initialValues, onSubmit, ...options}) => {
  const {showError} = useDialogs();
  return useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      try {
        await onSubmit(schema.cast(values), helpers);
      } catch (error) {
        showError(error);
      }
    },
    ...options,
  });
};
