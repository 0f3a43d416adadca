import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import CheckTies from '../../components/checks/CheckTies.jsx';
import SessionsCard from '../../components/checks/SessionsCard.jsx';
import {Banner, Button, EmptyState, Row, Screen, Skeleton} from '../../components/index.js';
import EditPointModal from '../../components/points/EditPointModal.jsx';
import ObservationCard from '../../components/points/ObservationCard.jsx';
import PositionCard from '../../components/points/PositionCard.jsx';
import SetupCard from '../../components/points/SetupCard.jsx';
import PointOnDesign from '../../components/stakeout/PointOnDesign.jsx';
import {usePointDetail} from '../../hooks/points/usePointDetail.js';
import {isCheck, wasShot} from '../../survey/observations.js';
import {describeRule} from '../../utils/describeRule.js';

const PointScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {pointId} = route.params;
  const {point, loaded, findings, author, editable, remove} = usePointDetail(pointId);
  const [editing, setEditing] = useState(false);
  const go = (name, params) => () => navigation.navigate(name, params);
  const history = {icon: 'time', label: t('point.history'), onPress: go('PointHistory', {pointId})};

  if (!point) {
    return (
      <Screen title={t('point.title')}>
        {loaded ? (
          <EmptyState icon="trash" tone="muted" title={t('point.gone')} action={history} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }

  const footer = (
    <Row equal>
      <Button variant="danger" title={t('common.delete')} disabled={!editable} onPress={remove} />
      <Button
        variant="secondary"
        title={t('common.edit')}
        disabled={!editable}
        onPress={() => setEditing(true)}
      />
      {isCheck(point) ? (
        <Button title={t('checks.result')} onPress={go('CheckResult', {pointId})} />
      ) : (
        <Button
          title={t('point.stake')}
          disabled={point.n == null}
          onPress={go('Stakeout', {target: {...point, origin: 'job'}})}
        />
      )}
    </Row>
  );

  return (
    <Screen title={point.name} subtitle={point.code} actions={[history]} footer={footer}>
      {editable ? null : <Banner icon="lock-closed" message={t('point.notYours', {author})} />}
      {findings.length > 0 ? (
        <Banner tone="warning" message={findings.map((each) => describeRule(t, each)).join('\n')} />
      ) : null}
      <PositionCard point={point} />
      <PointOnDesign point={point} />
      {editable && wasShot(point.observation) && !isCheck(point) ? (
        <Button
          variant="tinted"
          icon="locate"
          title={t('point.measureAgain')}
          onPress={go('MeasureAgain', {pointId})}
        />
      ) : null}
      {point.repeats ? <SessionsCard point={point} /> : null}
      {point.observation.setupId ? <SetupCard setupId={point.observation.setupId} /> : null}
      <ObservationCard point={point} author={author} />
      <CheckTies point={point} />
      {editing ? <EditPointModal point={point} onClose={() => setEditing(false)} /> : null}
    </Screen>
  );
};

export default PointScreen;
