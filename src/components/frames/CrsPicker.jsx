import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useReceiverZone} from '../../hooks/frames/useReceiverZone.js';
import {useModal} from '../../hooks/useModal.js';
import {KOREAN_SYSTEMS, SITE_CRS_ID, UTM_SYSTEMS} from '../../survey/crs/index.js';
import {crsDetail, crsLabel} from '../../utils/describeCrs.js';
import {joinParts} from '../../utils/format.js';
import {Button, OptionsModal, PickerButton} from '../index.js';
import CustomCrsModal from './CustomCrsModal.jsx';

const idsOf = (systems) => systems.map(({id}) => id);

const listOptions = (t, {suggestedId, value, allowSite}) => {
  const site = allowSite && SITE_CRS_ID;
  const ids = [suggestedId, value, ...idsOf(KOREAN_SYSTEMS), site, ...idsOf(UTM_SYSTEMS)];
  return [...new Set(ids.filter(Boolean))].map((id) => ({
    value: id,
    label: crsLabel(t, id),
    detail: joinParts(id === suggestedId && t('crs.suggested'), crsDetail(t, id)),
    icon: id === suggestedId ? 'locate' : undefined,
  }));
};

/** Chooses a coordinate system. `allowSite` adds site coordinates to the list. */
const CrsPicker = ({value, onChange, allowSite = false, label, hint, error, ...props}) => {
  const {t} = useTranslation();
  const modal = useModal();
  const {suggestedId, farOutside} = useReceiverZone(value);
  const options = useMemo(
    () => (modal.shown === 'list' ? listOptions(t, {suggestedId, value, allowSite}) : null),
    [modal.shown, t, suggestedId, value, allowSite],
  );
  const title = label ?? t('crs.label');
  const chooser = {value, onChange, onClose: modal.close};
  return (
    <>
      <PickerButton
        icon="globe-outline"
        label={title}
        text={value && crsLabel(t, value)}
        hint={farOutside ? t('crs.receiverElsewhere', {crs: crsLabel(t, suggestedId)}) : hint}
        error={error}
        onPress={modal.opener('list')}
        {...props}
      />
      {options ? (
        <OptionsModal
          title={title}
          options={options}
          footer={
            <Button variant="tinted" title={t('crs.custom')} onPress={modal.opener('custom')} />
          }
          {...chooser}
        />
      ) : null}
      {modal.shown === 'custom' ? <CustomCrsModal {...chooser} /> : null}
    </>
  );
};

export default CrsPicker;
