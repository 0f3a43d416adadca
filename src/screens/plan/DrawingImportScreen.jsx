import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {
  Button,
  EmptyState,
  Header,
  Page,
  ProgressBar,
  ScreenFrame,
  Stack,
  Text,
} from '../../components/index.js';
import DrawingImportForm from '../../components/plan/DrawingImportForm.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {usePickDrawing} from '../../hooks/plan/usePickDrawing.js';
import {useWork} from '../../hooks/useWork.js';
import {describeError} from '../../utils/describeError.js';

const Reading = ({progress, onCancel}) => {
  const {t} = useTranslation();
  return (
    <Page footer={<Button variant="secondary" title={t('common.cancel')} onPress={onCancel} />}>
      <Stack grow centred>
        <Text variant="heading">{t('drawings.reading')}</Text>
        <ProgressBar label={t('drawings.reading')} progress={progress ?? 0} />
      </Stack>
    </Page>
  );
};

const Refused = ({error}) => {
  const {t} = useTranslation();
  const [pick, busy] = usePickDrawing();
  return (
    <Page>
      <EmptyState
        icon="alert-circle"
        tone="danger"
        title={t('drawings.refused')}
        message={describeError(t, error)}
        action={{label: t('drawings.otherFile'), icon: 'folder-open-outline', busy, onPress: pick}}
      />
    </Page>
  );
};

/** Imports the picked DXF into the open job or, given a `projectId`, as reference data. */
const DrawingImportScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {documents, drawings} = useServices();
  const picked = useStore(documents.state, (state) => state.picked);
  const {result, error, progress, busy} = useWork(
    useMemo(() => picked && ((task) => drawings.open(picked.bytes, task)), [drawings, picked]),
  );
  useEffect(() => () => documents.state.setState({picked: null}), [documents]);

  return (
    <ScreenFrame>
      <Header title={t('drawings.importTitle')} subtitle={picked?.name} />
      {busy ? <Reading progress={progress} onCancel={navigation.goBack} /> : null}
      {!busy && error ? <Refused error={error} /> : null}
      {!busy && result ? (
        <DrawingImportForm name={picked.name} opened={result} projectId={route.params?.projectId} />
      ) : null}
    </ScreenFrame>
  );
};

export default DrawingImportScreen;
