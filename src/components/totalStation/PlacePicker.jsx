import {useTranslation} from 'react-i18next';
import {useModal} from '../../hooks/useModal.js';
import {storedMetres} from '../../survey/decimal.js';
import {Button, PickerButton} from '../index.js';
import KeyedPointModal from '../points/KeyedPointModal.jsx';
import PointPickerModal from '../points/PointPickerModal.jsx';

/** A point of the job is followed when it moves. A reference point is taken as it is now. */
const asPlace = ({origin, id, name, design, elev}) =>
  origin === 'reference'
    ? {
        name,
        crsId: design.crsId ?? null,
        n: storedMetres(design.n),
        e: storedMetres(design.e),
        elev: storedMetres(elev),
      }
    : {name, pointId: id};

const PlacePicker = ({value, onChange, ...props}) => {
  const {t} = useTranslation();
  const modal = useModal();
  const handlePoint = (point) => onChange(asPlace(point));
  return (
    <>
      <PickerButton text={value?.name} onPress={modal.opener('list')} {...props} />
      {modal.shown === 'list' ? (
        <PointPickerModal
          title={props.label}
          onChange={handlePoint}
          onClose={modal.close}
          footer={
            <Button variant="tinted" title={t('point.keyIn')} onPress={modal.opener('keyed')} />
          }
        />
      ) : null}
      {modal.shown === 'keyed' ? (
        <KeyedPointModal onStored={handlePoint} onClose={modal.close} />
      ) : null}
    </>
  );
};

export default PlacePicker;
