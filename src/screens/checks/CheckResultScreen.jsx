import {useTranslation} from 'react-i18next';
import Differences from '../../components/checks/Differences.jsx';
import {
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  List,
  Screen,
  Subheading,
  Text,
  Toolbar,
} from '../../components/index.js';
import PointRow from '../../components/points/PointRow.jsx';
import {useCheckResult, useReview} from '../../hooks/checks/useChecks.js';
import {usePointDetail} from '../../hooks/points/usePointDetail.js';
import {useJob} from '../../hooks/useJob.js';
import {pointsBeside} from '../../survey/checks/brackets.js';
import {rulesOf} from '../../survey/rules/profiles.js';
import {formatMetres} from '../../utils/format.js';

const Against = ({label, value, limit, passed}) => {
  const {t} = useTranslation();
  const figures = {value: formatMetres(value?.abs()), limit: formatMetres(limit)};
  return (
    <DetailRow
      label={label}
      tone={passed ? undefined : 'danger'}
      value={t(passed ? 'checks.within' : 'checks.over', figures)}
    />
  );
};

const Verdict = ({result, toRepeat, onDelete}) => {
  const {t} = useTranslation();
  const {repeatHM, repeatVM} = rulesOf(useJob().job).limits;
  const {passed, cause, distance, dH, planPassed, heightPassed} = result;
  return (
    <Toolbar>
      <Banner
        tone={passed ? 'success' : 'danger'}
        title={t(passed ? 'checks.passedTitle' : 'checks.failedTitle')}
        message={t(passed ? 'checks.passedMessage' : `checks.cause.${cause}`)}
      />
      <Card>
        <Text variant="label">{t('checks.difference')}</Text>
        <Differences deltas={result} />
        <Against label={t('checks.plan')} value={distance} limit={repeatHM} passed={planPassed} />
        {dH == null ? (
          <Banner tone="warning" message={t('checks.noHeight')} />
        ) : (
          <Against label={t('checks.height')} value={dH} limit={repeatVM} passed={heightPassed} />
        )}
      </Card>
      {onDelete && !passed ? (
        <Button variant="ghost" title={t('checks.wrongMark')} onPress={onDelete} />
      ) : null}
      {toRepeat > 0 ? <Subheading>{t('checks.toRepeat', {count: toRepeat})}</Subheading> : null}
    </Toolbar>
  );
};

const CheckResultScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {point, editable, remove} = usePointDetail(route.params.pointId);
  const result = useCheckResult(point);
  const {brackets} = useReview();
  const toRepeat = result && !result.passed ? pointsBeside(brackets, point) : [];
  const openPoint = ({id}) => navigation.push('Point', {pointId: id});

  // After a good check, the surveyor wants the screen that they were working on.
  const handleDone = () => {
    const {routes, index} = navigation.getState();
    navigation.pop(result?.passed && routes[index - 1].name === 'CheckShot' ? 2 : 1);
  };

  return (
    <Screen
      scroll={false}
      title={t('checks.result')}
      subtitle={point?.name}
      actions={[
        point && {
          icon: 'information-circle-outline',
          label: t('point.observation'),
          onPress: () => openPoint(point),
        },
      ]}
      footer={<Button title={t('common.done')} onPress={handleDone} />}>
      {result ? (
        <List
          items={toRepeat}
          header={
            <Verdict result={result} toRepeat={toRepeat.length} onDelete={editable && remove} />
          }
          renderRow={(shot) => <PointRow point={shot} onPress={() => openPoint(shot)} />}
        />
      ) : (
        <EmptyState
          icon="shield"
          tone="muted"
          title={t(point ? 'survey.notPlaced' : 'point.gone')}
        />
      )}
    </Screen>
  );
};

export default CheckResultScreen;
