import {useTranslation} from 'react-i18next';
import {NumberField} from '../index.js';

/** The two constants of a stored reading, for `PRISM_INPUTS`. */
const PrismFields = () => {
  const {t} = useTranslation();
  return (
    <>
      <NumberField name="prismMm" label={t('ts.prismInUse')} unit="mm" />
      <NumberField name="appliedMm" label={t('ts.prismApplied')} unit="mm" />
    </>
  );
};

export default PrismFields;
