import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {describeError} from '../../utils/describeError.js';
import {Banner} from '../index.js';

/** Why the last submit of a `useCloudForm` form failed. */
const FormRefusal = () => {
  const {t} = useTranslation();
  const refusal = useFormikContext().status?.refusal;
  return refusal ? <Banner tone="danger" message={describeError(t, refusal)} /> : null;
};

export default FormRefusal;
