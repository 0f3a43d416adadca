import {useTranslation} from 'react-i18next';
import CodePickerModal from '../../components/codes/CodePickerModal.jsx';
import CycleBanner from '../../components/codes/CycleBanner.jsx';
import CycleModal from '../../components/codes/CycleModal.jsx';
import OpenLinesModal from '../../components/codes/OpenLinesModal.jsx';
import {Banner, MenuModal} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import EditPointModal from '../../components/points/EditPointModal.jsx';
import KeyedPointModal from '../../components/points/KeyedPointModal.jsx';
import LiveCoordinates from '../../components/survey/LiveCoordinates.jsx';
import OffsetModal from '../../components/survey/OffsetModal.jsx';
import ShotInputs from '../../components/survey/ShotInputs.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import TopoActions from '../../components/survey/TopoActions.jsx';
import {useTopoSurvey} from '../../hooks/survey/useTopoSurvey.js';
import {useModal} from '../../hooks/useModal.js';
import {usePreference} from '../../hooks/usePreference.js';
import {formatMetres} from '../../utils/format.js';

// One element for good, so that typing in the sheet does not render the plan again.
const PLAN = <JobPlan follow />;

const OffsetBanner = ({offset, onClear}) => {
  const {t} = useTranslation();
  const side = t(`offsetShot.sides.${offset.side}`);
  return (
    <Banner
      icon="git-branch"
      message={t('offsetShot.next', {side, distance: formatMetres(offset.distanceM)})}
      action={{label: t('common.clear'), onPress: onClear}}
    />
  );
};

const TopoSurveyScreen = ({navigation}) => {
  const {t} = useTranslation();
  const survey = useTopoSurvey();
  const {series, coding, offset, setOffset, last} = survey;
  const [grid, setGrid] = usePreference('codeGrid', false);
  const modal = useModal();
  const go = (route) => () => navigation.navigate(route);

  const menu = [
    {icon: 'keypad', label: t('point.keyIn'), onPress: modal.opener('keyed')},
    {icon: 'git-branch', label: t('offsetShot.title'), onPress: modal.opener('offset')},
    last && {
      icon: 'create',
      label: t('survey.editLast', {name: last.name}),
      onPress: modal.opener('edit'),
    },
    grid && {icon: 'star', label: t('codes.star'), onPress: modal.opener('code')},
    {icon: 'analytics', label: t('lines.open'), onPress: modal.opener('lines')},
    coding.cycle
      ? {icon: 'shuffle', label: t('cycle.stop'), onPress: () => coding.setCycle(null)}
      : {icon: 'shuffle', label: t('cycle.title'), onPress: modal.opener('cycle')},
    {icon: 'shield-checkmark', label: t('checks.title'), onPress: go('CheckShot')},
    {icon: 'options', label: t('rules.title'), onPress: go('Rules')},
  ];

  const gridSwitch = !coding.cycle && {
    role: 'switch',
    'aria-checked': grid,
    icon: grid ? 'grid' : 'grid-outline',
    tone: grid ? 'brand' : undefined,
    label: t('codes.grid'),
    onPress: () => setGrid(!grid),
  };

  return (
    <SurveyLayout
      title={t('job.topo')}
      plan={PLAN}
      actions={[
        gridSwitch,
        {icon: 'list', label: t('job.points'), onPress: go('Points')},
        {icon: 'ellipsis-vertical', label: t('common.more'), onPress: modal.opener('menu')},
      ]}>
      <LiveCoordinates />
      <ShotInputs
        name={series.name}
        onNameChange={series.setName}
        code={coding.code}
        onCodeChange={coding.setCode}
      />
      {offset ? <OffsetBanner offset={offset} onClear={() => setOffset(null)} /> : null}
      {coding.cycle ? <CycleBanner coding={coding} /> : null}
      <TopoActions
        survey={survey}
        grid={grid && !coding.cycle}
        onChooseCode={modal.opener('code')}
      />

      {modal.shown === 'menu' ? (
        <MenuModal title={t('job.topo')} items={menu} onClose={modal.close} />
      ) : null}
      {modal.shown === 'keyed' ? (
        <KeyedPointModal initial={{code: coding.code}} onClose={modal.close} />
      ) : null}
      {modal.shown === 'offset' ? (
        <OffsetModal previous={last} onSet={setOffset} onClose={modal.close} />
      ) : null}
      {modal.shown === 'edit' && last ? (
        <EditPointModal point={last} onClose={modal.close} />
      ) : null}
      {modal.shown === 'code' ? (
        <CodePickerModal onChange={coding.setCode} onClose={modal.close} />
      ) : null}
      {modal.shown === 'lines' ? <OpenLinesModal coding={coding} onClose={modal.close} /> : null}
      {modal.shown === 'cycle' ? (
        <CycleModal onStart={coding.setCycle} onClose={modal.close} />
      ) : null}
    </SurveyLayout>
  );
};

export default TopoSurveyScreen;
