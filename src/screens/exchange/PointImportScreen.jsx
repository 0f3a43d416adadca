import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ImportReview from '../../components/exchange/ImportReview.jsx';
import {Banner, Card, ChoiceRow, SwitchRow} from '../../components/index.js';
import {useImportActions} from '../../hooks/exchange/useImportActions.js';
import {usePointFile} from '../../hooks/exchange/usePointFile.js';
import {useJob} from '../../hooks/useJob.js';
import {useProject} from '../../hooks/useProjects.js';
import {keyedCrsId, resolveFrame} from '../../survey/frame/index.js';

const countOf = (file) => ({count: file.listing?.points.length ?? 0});

/** A raw export gives the same coordinates only in the frame that it was made in. */
const OtherFrame = ({value, onChange}) => {
  const {t} = useTranslation();
  return (
    <>
      <Banner tone="warning" message={t('archive.otherFrame')} />
      <Card flush role="radiogroup" aria-label={t('archive.destination')}>
        {['asNewJob', 'intoJob'].map((choice) => (
          <ChoiceRow
            key={choice}
            title={t(`archive.${choice}`)}
            subtitle={t(`archive.${choice}Detail`)}
            selected={value === choice}
            onPress={() => onChange(choice)}
          />
        ))}
      </Card>
    </>
  );
};

const IntoJob = () => {
  const {t} = useTranslation();
  const {job, frame} = useJob();
  const file = usePointFile(keyedCrsId(frame));
  const [send, busy] = useImportActions(file, {job});
  const [destination, setDestination] = useState('asNewJob');
  const isArchive = file.kind === 'tribrach';
  const otherFrame = isArchive && file.listing && file.listing.frameTag !== frame.tag;
  const onPress = () => send(otherFrame ? destination : 'intoJob');

  return (
    <ImportReview
      title={t('importing.points')}
      file={file}
      notice={otherFrame ? <OtherFrame value={destination} onChange={setDestination} /> : null}
      action={{label: t('importing.action', countOf(file)), busy, onPress}}>
      {isArchive ? null : (
        <Card flush>
          <SwitchRow
            title={t('importing.asControl')}
            value={file.settings.control}
            onChange={(control) => file.change({control})}
          />
        </Card>
      )}
    </ImportReview>
  );
};

const IntoProject = ({projectId}) => {
  const {t} = useTranslation();
  const {defaultCrsId} = useProject(projectId);
  const file = usePointFile(keyedCrsId(resolveFrame({crsId: defaultCrsId})));
  const [send, busy] = useImportActions(file, {projectId});
  return (
    <ImportReview
      title={t('reference.points')}
      file={file}
      projectId={projectId}
      action={{
        label: t('reference.action', countOf(file)),
        busy,
        onPress: () => send('asReference'),
      }}
    />
  );
};

const PointImportScreen = ({route}) =>
  route.params.projectId ? <IntoProject projectId={route.params.projectId} /> : <IntoJob />;

export default PointImportScreen;
