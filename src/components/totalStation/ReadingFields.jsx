import {useTranslation} from 'react-i18next';
import {ChipGroup, Field, NumberField} from '../index.js';

/** What a sight needs besides its point: `targetHeightM` and `anglesOnly`. */
const ReadingFields = () => {
  const {t} = useTranslation();
  return (
    <>
      <NumberField name="targetHeightM" label={t('setup.targetHeight')} unit="m" />
      <Field
        as={ChipGroup}
        name="anglesOnly"
        hideLabel
        label={t('setup.readingKind')}
        options={[
          {value: false, label: t('setup.withDistance')},
          {value: true, label: t('setup.anglesOnly')},
        ]}
      />
    </>
  );
};

export default ReadingFields;
