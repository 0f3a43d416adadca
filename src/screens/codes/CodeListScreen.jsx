import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CodeBrowser from '../../components/codes/CodeBrowser.jsx';
import CodeModal from '../../components/codes/CodeModal.jsx';
import {Banner, Button, Row, Screen} from '../../components/index.js';
import {useCodeList} from '../../hooks/codes/useCodeList.js';

const CodeListScreen = ({route}) => {
  const {t} = useTranslation();
  const list = useCodeList(route.params.projectId);
  const [editing, setEditing] = useState(null);

  const footer = (
    <Row equal>
      <Button
        variant="tinted"
        icon="download"
        title={t('codeFile.import')}
        onPress={list.importFile}
      />
      <Button icon="add" title={t('codes.add')} onPress={() => setEditing({})} />
    </Row>
  );

  return (
    <Screen
      scroll={false}
      title={t('job.codes')}
      actions={[
        {icon: 'share-social-outline', label: t('codeFile.export'), onPress: list.exportFile},
      ]}
      footer={list.editable && footer}>
      <CodeBrowser
        codes={list.codes}
        loading={list.loading}
        notice={!list.editable && !list.loading && <Banner message={t('codes.notYours')} />}
        onPress={list.editable ? (entry) => setEditing({entry}) : undefined}
      />
      {editing ? (
        <CodeModal list={list} entry={editing.entry} onClose={() => setEditing(null)} />
      ) : null}
    </Screen>
  );
};

export default CodeListScreen;
