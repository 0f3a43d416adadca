import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {useAction} from '../../hooks/useAction.js';
import {usePreference} from '../../hooks/usePreference.js';
import {ListRow, SwitchRow} from '../index.js';
import PrismModal from './PrismModal.jsx';

/** Rows for how readings are taken. Only what this instrument can do is among them. */
const InstrumentOptions = () => {
  const {t} = useTranslation();
  const {totalStation} = useServices();
  const {withProgress} = useDialogs();
  const {can, reflectorless, locked} = useTotalStation('can', 'reflectorless', 'locked');
  const [prismMm] = usePreference('tsPrismMm');
  const [bothFaces, setBothFaces] = usePreference('tsBothFaces', false);
  const [editingPrism, setEditingPrism] = useState(false);
  const [command] = useAction((work) => withProgress(t('ts.working'), work));

  return (
    <>
      {can.search && !reflectorless ? (
        <ListRow
          icon="search"
          title={t('ts.search')}
          chevron={false}
          onPress={() => command(totalStation.search)}
        />
      ) : null}
      {can.lock && !reflectorless ? (
        <SwitchRow
          icon="lock-closed"
          title={t('ts.lock')}
          value={locked}
          onChange={(on) => command((options) => totalStation.setLock(on, options))}
        />
      ) : null}
      {can.targetType ? (
        <SwitchRow
          icon="flash"
          title={t('ts.reflectorless')}
          value={reflectorless}
          onChange={(on) => command((options) => totalStation.setReflectorless(on, options))}
        />
      ) : null}
      <ListRow
        icon="triangle"
        title={t('ts.prism')}
        subtitle={prismMm == null ? t('ts.prismAsSet') : `${prismMm} mm`}
        onPress={() => setEditingPrism(true)}
      />
      <SwitchRow
        icon="swap-horizontal"
        title={t('ts.bothFaces')}
        value={bothFaces}
        onChange={setBothFaces}
      />
      {editingPrism ? <PrismModal onClose={() => setEditingPrism(false)} /> : null}
    </>
  );
};

export default InstrumentOptions;
