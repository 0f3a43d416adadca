import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AnswersModal from '../../components/checks/AnswersModal.jsx';
import SessionsCard from '../../components/checks/SessionsCard.jsx';
import {Banner, IconButton, Page, Row} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import LiveCoordinates from '../../components/survey/LiveCoordinates.jsx';
import MeasureButton from '../../components/survey/MeasureButton.jsx';
import ShotInputs from '../../components/survey/ShotInputs.jsx';
import SurveyLayout from '../../components/survey/SurveyLayout.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useControlSurvey} from '../../hooks/checks/useControlSurvey.js';
import {describeRule} from '../../utils/describeRule.js';

const Progress = ({done, wanted, findings, rules}) => {
  const {t} = useTranslation();
  const spread = findings.find(({rule}) => rule === 'sessionSpread');
  if (spread) return <Banner tone="danger" message={describeRule(t, spread)} />;
  if (done >= wanted) {
    return <Banner tone="success" message={t('control.complete', {count: done})} />;
  }
  const advice = done > 0 && rules.demandsChecks && t('control.reinitialize');
  return <Banner icon="repeat" title={t('control.progress', {done, wanted})} message={advice} />;
};

const ControlScreen = ({route}) => {
  const {t} = useTranslation();
  const [answering, setAnswering] = useState(false);
  const {shot, inputs, point, measure, next, ...progress} = useControlSurvey({
    startWith: route.params?.name,
    onComplete: (stored, rules) => setAnswering(rules.demandsChecks && !stored.answers),
  });
  const checklist = {
    icon: 'clipboard-outline',
    label: t('control.checklist'),
    onPress: () => setAnswering(true),
  };

  return (
    <SurveyLayout
      title={t('control.title')}
      actions={[point && progress.rules.demandsChecks && checklist]}
      plan={
        point?.repeats ? (
          <Page>
            <SessionsCard point={point} />
          </Page>
        ) : (
          <JobPlan follow />
        )
      }>
      <Progress {...progress} />
      <LiveCoordinates />
      <ShotInputs {...inputs} />
      <Row>
        <MeasureButton
          shot={shot}
          title={t('control.measure', {number: progress.done + 1})}
          disabled={!inputs.name.trim()}
          style={layoutStyles.grow}
          onPress={measure}
        />
        <IconButton
          large
          variant="filled"
          icon="play-skip-forward"
          label={t('control.next')}
          disabled={!point || shot.measuring}
          onPress={next}
        />
      </Row>
      {answering && point ? (
        <AnswersModal point={point} onClose={() => setAnswering(false)} />
      ) : null}
    </SurveyLayout>
  );
};

export default ControlScreen;
