import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Screen, Skeleton} from '../../components/index.js';
import ImportChoices from '../../components/roads/ImportChoices.jsx';
import {useAlignmentFile, usePickAlignmentFile} from '../../hooks/roads/useAlignmentFile.js';
import {useAlignmentImport} from '../../hooks/roads/useAlignmentImport.js';
import {describeError} from '../../utils/describeError.js';

const Preview = ({found, onImported, ...screen}) => {
  const {t} = useTranslation();
  const importing = useAlignmentImport(found, onImported);
  const [settled, setSettled] = useState(false);
  const count = importing.choices.filter(({included}) => included).length;
  const footer = (
    <Button
      title={t('alignment.import', {count})}
      disabled={!settled || count === 0}
      busy={importing.saving}
      onPress={importing.save}
    />
  );
  return (
    <Screen footer={footer} {...screen}>
      <ImportChoices found={found} importing={importing} onSettled={setSettled} />
    </Screen>
  );
};

const AlignmentImportScreen = ({navigation}) => {
  const {t} = useTranslation();
  const pickFile = usePickAlignmentFile();
  const {file, result, error, busy} = useAlignmentFile();
  const screen = {title: t('alignment.importTitle'), subtitle: file?.name};
  if (result && !busy) {
    return <Preview found={result} onImported={() => navigation.popTo('Alignments')} {...screen} />;
  }
  return (
    <Screen {...screen}>
      {busy ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={error ? 'alert-circle' : 'document-text'}
          tone={error ? 'danger' : undefined}
          title={t(error ? 'common.errorTitle' : 'alignment.fromFile')}
          message={error ? describeError(t, error) : t('alignment.fromFileDetail')}
          action={{label: t('importing.chooseFile'), onPress: pickFile}}
        />
      )}
    </Screen>
  );
};

export default AlignmentImportScreen;
