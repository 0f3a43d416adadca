import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import GeoidPreviewModal from '../../components/frames/GeoidPreviewModal.jsx';
import GeoidRow from '../../components/frames/GeoidRow.jsx';
import {Button, Card, Hint, Screen, Section, Skeleton} from '../../components/index.js';
import {useServices} from '../../context/ServicesContext.jsx';
import {useGeoidFiles} from '../../hooks/frames/useGeoidFiles.js';
import {useGeoidInstall} from '../../hooks/frames/useGeoidInstall.js';
import {useAccess} from '../../hooks/useAccess.js';

/** With `picked`, it opens on the file that the import screen was given. */
const GeoidsScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId = null, picked} = route.params ?? {};
  const {documents} = useServices();
  const {files, loaded} = useGeoidFiles(projectId);
  const sharedWith = useAccess(projectId).isLead ? projectId : null;
  const {open, busy, preview} = useGeoidInstall(sharedWith);

  const openPicked = useEffectEvent(() => open({file: documents.state.getState().picked}));
  useEffect(() => {
    if (picked) openPicked();
  }, [picked]);

  const renderKind = (kind, addLabel) => {
    const installed = files.filter((file) => file.kind === kind);
    return (
      <Section title={t(`geoids.heading.${kind}`)}>
        <Hint>{t(`geoids.about.${kind}`)}</Hint>
        {installed.length > 0 ? (
          <Card flush>
            {installed.map((file) => (
              <GeoidRow key={file.id} file={file} shareWith={sharedWith} />
            ))}
          </Card>
        ) : null}
        <Button
          variant={kind === 'national' && installed.length === 0 ? 'primary' : 'tinted'}
          icon="folder-open"
          title={addLabel}
          disabled={busy}
          onPress={() => open({kind})}
        />
      </Section>
    );
  };

  return (
    <Screen
      title={t('geoids.title')}
      subtitle={t(sharedWith ? 'geoids.forProject' : 'geoids.forDevice')}>
      {loaded ? renderKind('national', t('geoids.installNational')) : <Skeleton />}
      {loaded ? renderKind('user', t('geoids.addGrid')) : null}
      {preview ? <GeoidPreviewModal {...preview} /> : null}
    </Screen>
  );
};

export default GeoidsScreen;
