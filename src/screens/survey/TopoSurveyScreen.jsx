import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, IconButton, MenuModal, Row} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import EditPointModal from '../../components/points/EditPointModal.jsx';
import KeyedPointModal from '../../components/points/KeyedPointModal.jsx';
import LiveCoordinates from '../../components/survey/LiveCoordinates.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import OffsetModal from '../../components/survey/OffsetModal.jsx';
import ShotInputs from '../../components/survey/ShotInputs.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useTopoSurvey} from '../../hooks/survey/useTopoSurvey.js';
import {formatMetres} from '../../utils/format.js';

const PLAN = <JobPlan follow />;

const TopoSurveyScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {shot, series, code, setCode, offset, setOffset, last, measure, undo} = useTopoSurvey();
  const [modal, setModal] = useState(null);
  const close = () => setModal(null);
  const open = (name) => () => setModal(name);
  const go = (route) => () => navigation.navigate(route);

  const menu = [
    {icon: 'keypad', label: t('point.keyIn'), onPress: open('keyed')},
    {icon: 'git-branch', label: t('offsetShot.title'), onPress: open('offset')},
    last && {icon: 'create', label: t('survey.editLast', last), onPress: open('edit')},
    {icon: 'shield-checkmark', label: t('checks.title'), onPress: go('CheckShot')},
    {icon: 'options', label: t('rules.title'), onPress: go('Rules')},
  ];

  return (
    <SurveyLayout
      title={t('job.topo')}
      plan={PLAN}
      actions={[
        {icon: 'list', label: t('job.points'), onPress: go('Points')},
        {icon: 'ellipsis-vertical', label: t('common.more'), onPress: open('menu')},
      ]}>
      <LiveCoordinates />
      <ShotInputs
        name={series.name}
        onNameChange={series.setName}
        code={code}
        onCodeChange={setCode}
      />
      {offset ? (
        <Banner
          icon="git-branch"
          message={t('offsetShot.next', {
            side: t(`offsetShot.sides.${offset.side}`),
            distance: formatMetres(offset.distanceM),
          })}
          action={{label: t('common.clear'), onPress: () => setOffset(null)}}
        />
      ) : null}
      <Row>
        <IconButton
          large
          variant="filled"
          icon="arrow-undo"
          label={t('survey.undoLast')}
          disabled={!last || shot.measuring}
          onPress={undo}
        />
        <MeasureButton
          shot={shot}
          disabled={!series.name.trim()}
          style={layoutStyles.grow}
          onPress={measure}
        />
      </Row>
      {modal === 'menu' && <MenuModal title={t('job.topo')} items={menu} onClose={close} />}
      {modal === 'keyed' && <KeyedPointModal initial={{code}} onClose={close} />}
      {modal === 'offset' && <OffsetModal previous={last} onSet={setOffset} onClose={close} />}
      {modal === 'edit' && last && <EditPointModal point={last} onClose={close} />}
    </SurveyLayout>
  );
};

export default TopoSurveyScreen;
