import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  ErrorBanner,
  FormScreen,
  ListRow,
  Screen,
  Skeleton,
} from '../../components/index.js';
import CasterFields from '../../components/instruments/CasterFields.jsx';
import CastersModal from '../../components/instruments/CastersModal.jsx';
import CorrectionsStatus from '../../components/instruments/CorrectionsStatus.jsx';
import ReceiverFigures from '../../components/instruments/ReceiverFigures.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useCasterForm, useLastCaster} from '../../hooks/instruments/useCasterForm.js';
import {useCorrections} from '../../hooks/instruments/useInstruments.js';
import {useAction} from '../../hooks/useAction.js';

const Running = () => {
  const {t} = useTranslation();
  const [handleDisconnect] = useAction(useServices().corrections.disconnect);
  return (
    <Screen
      title={t('corrections.title')}
      footer={
        <Button variant="secondary" title={t('link.disconnect')} onPress={handleDisconnect} />
      }>
      <CorrectionsStatus />
      <ReceiverFigures />
    </Screen>
  );
};

const CasterForm = ({initial}) => {
  const {t} = useTranslation();
  const caster = useCasterForm(initial);
  const problem = useCorrections((state) => state.problem);
  const [choosing, setChoosing] = useState(false);

  return (
    <FormScreen
      form={caster.form}
      title={t('corrections.title')}
      submitLabel={t('link.connect')}
      notice={<ErrorBanner error={problem} />}>
      <Card flush>
        <ListRow
          icon="bookmarks"
          title={t('corrections.casters')}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <CasterFields caster={caster} />
      {choosing ? (
        <CastersModal
          onSaved={caster.loadSaved}
          onPreset={caster.loadPreset}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </FormScreen>
  );
};

const Stopped = () => {
  const {t} = useTranslation();
  const last = useLastCaster();
  if (last) return <CasterForm initial={last} />;
  return (
    <Screen title={t('corrections.title')}>
      <Skeleton />
    </Screen>
  );
};

const CorrectionsScreen = () => {
  const stopped = useCorrections(({status}) => status === 'idle' || status === 'failed');
  return stopped ? <Stopped /> : <Running />;
};

export default CorrectionsScreen;
