import {useState} from 'react';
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
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const open = (name) => () => setModal(name);
  const go = (route) => () => navigation.navigate(route);

  const menu = [
    {icon: 'keypad', label: t('point.keyIn'), onPress: open('keyed')},
    {icon: 'git-branch', label: t('offsetShot.title'), onPress: open('offset')},
    last && {icon: 'create', label: t('survey.editLast', {name: last.name}), onPress: open('edit')},
    grid && {icon: 'star', label: t('codes.star'), onPress: open('code')},
    {icon: 'analytics', label: t('lines.open'), onPress: open('lines')},
    coding.cycle
      ? {icon: 'shuffle', label: t('cycle.stop'), onPress: () => coding.setCycle(null)}
      : {icon: 'shuffle', label: t('cycle.title'), onPress: open('cycle')},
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
        {icon: 'ellipsis-vertical', label: t('common.more'), onPress: open('menu')},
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
      <TopoActions survey={survey} grid={grid && !coding.cycle} onChooseCode={open('code')} />

      {modal === 'menu' && <MenuModal title={t('job.topo')} items={menu} onClose={close} />}
      {modal === 'keyed' && <KeyedPointModal initial={{code: coding.code}} onClose={close} />}
      {modal === 'offset' && <OffsetModal previous={last} onSet={setOffset} onClose={close} />}
      {modal === 'edit' && last && <EditPointModal point={last} onClose={close} />}
      {modal === 'code' && <CodePickerModal onChange={coding.setCode} onClose={close} />}
      {modal === 'lines' && <OpenLinesModal coding={coding} onClose={close} />}
      {modal === 'cycle' && <CycleModal onStart={coding.setCycle} onClose={close} />}
    </SurveyLayout>
  );
};

export default TopoSurveyScreen;
