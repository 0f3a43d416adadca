import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAction} from '../../hooks/useAction.js';
import {usePreference} from '../../hooks/usePreference.js';
import {CASTER_PRESETS} from '../../instruments/ntrip/presets.js';
import {joinParts} from '../../utils/format.js';
import {IconButton, ListRow, SheetModal} from '../index.js';

/** The saved casters and the presets, to fill the form from. */
const CastersModal = ({onSaved, onPreset, onClose}) => {
  const {t} = useTranslation();
  const {casters} = useServices();
  const {confirmDelete} = useDialogs();
  const [saved] = usePreference('casters', []);

  const [handleRemove] = useAction(async ({id, mountpoint}) => {
    const agreed = await confirmDelete({
      title: t('corrections.removeTitle', {name: mountpoint}),
      message: t('corrections.removeMessage'),
      confirmLabel: t('common.remove'),
    });
    if (agreed) await casters.remove(id);
  });

  const choosing = (choose, caster) => () => {
    onClose();
    choose(caster);
  };

  return (
    <SheetModal flush title={t('corrections.casters')} onClose={onClose}>
      {saved.map((caster) => (
        <ListRow
          key={caster.id}
          icon="bookmark"
          title={caster.mountpoint}
          subtitle={joinParts(caster.host, caster.username)}
          onPress={choosing(onSaved, caster)}
          accessory={
            <IconButton
              icon="trash-outline"
              tone="muted"
              label={t('corrections.remove', {name: caster.mountpoint})}
              onPress={() => handleRemove(caster)}
            />
          }
        />
      ))}
      {CASTER_PRESETS.map((preset) => (
        <ListRow
          key={preset.id}
          icon="globe"
          tone="info"
          title={t(`corrections.preset.${preset.id}`)}
          subtitle={joinParts(preset.host, preset.mountpoint)}
          onPress={choosing(onPreset, preset)}
        />
      ))}
    </SheetModal>
  );
};

export default CastersModal;
