import {useFormikContext} from 'formik';
import ErrorBanner from '../ErrorBanner.jsx';

/** Why the last submit of a `useCloudForm` form failed. */
const FormRefusal = () => {
  const refusal = useFormikContext().status?.refusal;
  return <ErrorBanner error={refusal} />;
};

export default FormRefusal;
