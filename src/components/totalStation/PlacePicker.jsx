import {useState} from 'react';
import {useTranslation} from 'react-i18next';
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
  const [open, setOpen] = useState(null);
  const handleClose = () => setOpen(null);
  const handlePoint = (point) => onChange(asPlace(point));
  return (
    <>
      <PickerButton text={value?.name} onPress={() => setOpen('list')} {...props} />
      {open === 'list' ? (
        <PointPickerModal
          title={props.label}
          onChange={handlePoint}
          onClose={handleClose}
          footer={
            <Button variant="tinted" title={t('point.keyIn')} onPress={() => setOpen('keyed')} />
          }
        />
      ) : null}
      {open === 'keyed' ? <KeyedPointModal onStored={handlePoint} onClose={handleClose} /> : null}
    </>
  );
};

export default PlacePicker;
