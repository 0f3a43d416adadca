import {useTranslation} from 'react-i18next';
import {Row, TextField} from '../index.js';

/** The fields `name` and `code` of a form. Their rules are `NAME_INPUTS`. */
const NameFields = () => {
  const {t} = useTranslation();
  return (
    <Row equal>
      <TextField name="name" label={t('point.name')} autoCapitalize="characters" />
      <TextField name="code" label={t('point.code')} autoCapitalize="characters" />
    </Row>
  );
};

export default NameFields;
