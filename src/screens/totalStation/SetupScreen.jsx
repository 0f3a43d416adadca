import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, EmptyState, Hint, Screen, Skeleton} from '../../components/index.js';
import CheckHistory from '../../components/totalStation/CheckHistory.jsx';
import SetupReview from '../../components/totalStation/SetupReview.jsx';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useShotCounts} from '../../hooks/totalStation/useShotCounts.js';
import {useSolvedSetup} from '../../hooks/totalStation/useSolvedSetup.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useAction} from '../../hooks/useAction.js';
import {useDiscardGuard} from '../../hooks/useDiscardGuard.js';
import {useRecord} from '../../hooks/useRecords.js';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';

const SetupEditor = ({setup, navigation}) => {
  const {t} = useTranslation();
  const {totalStation} = useServices();
  const {toastWithUndo} = useDialogs();
  const mayEdit = useAccess(setup.projectId).canEdit(setup);
  const count = useShotCounts()(setup.id);
  const [patch, setPatch] = useState(null);
  const solved = useSolvedSetup(useMemo(() => ({...setup, ...patch}), [setup, patch]));
  useDiscardGuard(patch != null);

  const [handleSave, saving] = useAction(async () => {
    toastWithUndo(t('setup.corrected'), await totalStation.correctSetup(setup, patch));
    setPatch(null);
  });

  const [handleDelete] = useAction(async () => {
    toastWithUndo(t('setup.deleted'), await totalStation.removeSetup(setup));
    navigation.goBack();
  });

  const mayDelete = mayEdit && count === 0 && !patch;
  return (
    <Screen
      title={t('setup.at', {name: setup.name})}
      subtitle={joinParts(
        formatDateTime(setup.createdAt),
        count != null && t('point.count', {count}),
      )}
      actions={[
        mayDelete && {icon: 'trash-outline', label: t('common.delete'), onPress: handleDelete},
      ]}
      footer={
        patch && (
          <>
            <Hint>{t('setup.willMove')}</Hint>
            <Button
              title={t('setup.saveCorrection')}
              disabled={!solved.station}
              busy={saving}
              onPress={handleSave}
            />
          </>
        )
      }>
      {mayEdit ? null : <Banner message={t('setup.teammates')} />}
      <SetupReview
        solved={solved}
        onChange={mayEdit ? (fields) => setPatch({...patch, ...fields}) : null}
      />
      <CheckHistory solved={solved} />
    </Screen>
  );
};

const SetupScreen = ({route, navigation}) => {
  const {t} = useTranslation();
  const setup = useRecord('setups', route.params.setupId);
  if (setup && !setup.deleted) return <SetupEditor setup={setup} navigation={navigation} />;
  return (
    <Screen title={t('setup.title')}>
      {setup === undefined ? (
        <Skeleton />
      ) : (
        <EmptyState icon="telescope" tone="muted" title={t('setupProblem.missingSetup')} />
      )}
    </Screen>
  );
};

export default SetupScreen;
