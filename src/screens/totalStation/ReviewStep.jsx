import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Row, Screen, SwitchRow} from '../../components/index.js';
import AddSightModal from '../../components/totalStation/AddSightModal.jsx';
import SetupReview from '../../components/totalStation/SetupReview.jsx';
import {useDialogs} from '../../context/DialogContext.jsx';
import {useServices} from '../../context/ServicesContext.jsx';
import {useSolvedSetup} from '../../hooks/totalStation/useSolvedSetup.js';
import {useAction} from '../../hooks/useAction.js';
import {useDiscardGuard} from '../../hooks/useDiscardGuard.js';
import {MAX_SIGHTS} from '../../survey/records/setups.js';

const ReviewStep = ({draft, header, onChange, onPrevious}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {totalStation} = useServices();
  const {confirm, toast} = useDialogs();
  const solved = useSolvedSetup(draft);
  const isResection = draft.method === 'resection';
  const [adding, setAdding] = useState(isResection);
  // With no instrument height there is no mark on the ground to come back to.
  const [keepStation, setKeepStation] = useState(isResection && draft.instrumentHeightM > 0);

  const acceptsResiduals = () =>
    confirm({
      icon: 'warning',
      tone: 'warning',
      title: t('setup.overTolerance'),
      message: t('setup.checkFailed'),
      confirmLabel: t('setup.useAnyway'),
    });

  const [handleUse, saving] = useAction(async () => {
    if (!solved.agrees && !(await acceptsResiduals())) return;
    await totalStation.startSetup(draft, {keepStation});
    toast(t('setup.started', {name: draft.name}));
    navigation.pop(2);
  });
  useDiscardGuard(draft.sights.length > 0 && !saving);

  const another = isResection
    ? {title: t('setup.addSight'), onPress: () => setAdding(true)}
    : {title: t('point.measureAgain'), onPress: onPrevious};
  return (
    <Screen
      {...header}
      footer={
        <Row equal>
          <Button variant="tinted" disabled={draft.sights.length >= MAX_SIGHTS} {...another} />
          <Button
            title={t('setup.use')}
            disabled={!solved.station}
            busy={saving}
            onPress={handleUse}
          />
        </Row>
      }>
      <SetupReview solved={solved} onChange={onChange} />
      {isResection && solved.station ? (
        <Card flush>
          <SwitchRow title={t('setup.keepStation')} value={keepStation} onChange={setKeepStation} />
        </Card>
      ) : null}
      {adding ? (
        <AddSightModal setup={draft} onChange={onChange} onClose={() => setAdding(false)} />
      ) : null}
    </Screen>
  );
};

export default ReviewStep;
