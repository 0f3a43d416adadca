import {useTranslation} from 'react-i18next';
import {METRES_IN} from '../../survey/units.js';
import {formatDms, formatFixed, formatLength} from '../../utils/format.js';
import {Button, Card, DetailRow, Hint, SheetModal, Stack} from '../index.js';

// Shown in the instrument's own units, so that the figures match its display digit for digit.
const angleText = (degrees, units) => {
  if (units.includes('gon')) return `${formatFixed(degrees / 0.9, 4)} gon`;
  if (units.includes('mil')) return `${formatFixed((degrees * 6400) / 360, 3)} mil`;
  return formatDms(degrees);
};

const lengthText = (metres, units) =>
  units.includes('feet') ? `${formatFixed(metres / METRES_IN.ft, 3)} ft` : formatLength(metres);

const ConfirmReadingModal = ({faces, answer, cancel}) => {
  const {t} = useTranslation();
  return (
    <SheetModal
      title={t('ts.confirmTitle')}
      onClose={cancel}
      footer={<Button variant="secondary" title={t('ts.noMatch')} onPress={() => answer(null)} />}>
      <Hint>{t('ts.confirmMessage')}</Hint>
      {faces.map((face) => (
        <Card key={face.units}>
          <Stack gap="xs">
            <DetailRow label={t('ts.hz')} value={angleText(face.hzDeg, face.units)} />
            <DetailRow label={t('ts.zenith')} value={angleText(face.zenithDeg, face.units)} />
            <Button
              variant="tinted"
              title={
                face.slopeM == null
                  ? t('ts.anglesMatch')
                  : t('ts.slopeMatches', {distance: lengthText(face.slopeM, face.units)})
              }
              onPress={() => answer(face)}
            />
          </Stack>
        </Card>
      ))}
    </SheetModal>
  );
};

export default ConfirmReadingModal;
