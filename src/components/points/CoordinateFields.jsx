import {useTranslation} from 'react-i18next';
import {NumberField, Row} from '../index.js';

/** The fields `n`, `e` and `elev` of a form. Their rules are `COORDINATE_INPUTS`. */
const CoordinateFields = () => {
  const {t} = useTranslation();
  return (
    <>
      <Row equal>
        <NumberField name="n" label={t('coordinate.northing')} unit="m" />
        <NumberField name="e" label={t('coordinate.easting')} unit="m" />
      </Row>
      <NumberField name="elev" label={t('coordinate.elev')} unit="m" hint={t('point.elevHint')} />
    </>
  );
};

export default CoordinateFields;
