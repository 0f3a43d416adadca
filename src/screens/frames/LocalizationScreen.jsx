import {useTranslation} from 'react-i18next';
import FitCard from '../../components/frames/FitCard.jsx';
import LocalizationOptions from '../../components/frames/LocalizationOptions.jsx';
import MovementModal from '../../components/frames/MovementModal.jsx';
import PairModal from '../../components/frames/PairModal.jsx';
import PairRow from '../../components/frames/PairRow.jsx';
import ResidualPlot from '../../components/frames/ResidualPlot.jsx';
import ReuseLocalizationModal from '../../components/frames/ReuseLocalizationModal.jsx';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  MenuModal,
  Screen,
  Section,
} from '../../components/index.js';
import {useLocalization} from '../../hooks/frames/useLocalization.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {useModal} from '../../hooks/useModal.js';
import {describeFault} from '../../utils/describeLocalization.js';

const MainAction = ({obstacle, result, isApplied, compute, apply}) => {
  const {t} = useTranslation();
  const {job} = useJob();
  const mayApply = useAccess(job.projectId).canEdit(job);
  if (obstacle) return <Button disabled title={t(`localization.cannot.${obstacle}`)} />;
  if (!result) {
    return <Button icon="calculator" title={t('localization.compute')} onPress={compute} />;
  }
  if (isApplied) return <Banner tone="success" message={t('localization.inUse')} />;
  if (!mayApply) return <Banner icon="lock-closed" message={t('jobEditor.notYours')} />;
  return <Button icon="checkmark" title={t('localization.apply')} onPress={apply} />;
};

const Findings = ({result}) => {
  const {t} = useTranslation();
  const {fault, fit, localization} = result;
  return (
    <>
      {fault ? <Banner tone="danger" message={describeFault(t, result)} /> : null}
      {fit.planCount === 2 && !localization.holdScale ? (
        <Banner message={t('localization.twoPairs')} />
      ) : null}
      <FitCard fit={fit} />
    </>
  );
};

const LocalizationScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {job, frame} = useJob();
  const mayApply = useAccess(job.projectId).canEdit(job);
  const localization = useLocalization();
  const {draft, result, isApplied} = localization;
  const modal = useModal();

  const item = (key, icon, onPress, tone) => ({
    label: t(`localization.${key}`),
    icon,
    onPress,
    tone,
  });
  const addPair = item('addPair', 'add', modal.opener('add'));
  const menus = {
    add: [
      item('measureHere', 'locate', () => navigation.navigate('MeasurePair')),
      item('pickPoints', 'list', modal.opener('pair')),
      item('byName', 'link', localization.addByName),
      item('reuse', 'copy', modal.opener('reuse')),
    ],
    more: [
      !isApplied && item('backToApplied', 'arrow-undo', localization.discard),
      mayApply && item('remove', 'trash', localization.remove, 'danger'),
    ],
  };
  const hasMore = job.localization && menus.more.some(Boolean);
  const more = {icon: 'ellipsis-vertical', label: t('common.more'), onPress: modal.opener('more')};

  const renderPair = (pair, i) => (
    <PairRow
      key={pair.gridPointId}
      pair={pair}
      residual={result?.fit.residuals[i]}
      suspect={result && result.suspect === result.pairs[i]}
      onChange={(fields) => localization.changePair(i, fields)}
      onRemove={() => localization.removePair(i)}
    />
  );

  return (
    <Screen
      title={t('localization.title')}
      subtitle={job.name}
      actions={[hasMore && more]}
      footer={<MainAction {...localization} />}>
      {result ? <Findings result={result} /> : null}
      {draft.pairs.length === 0 ? (
        <EmptyState
          icon="move"
          title={t('localization.emptyTitle')}
          message={t('localization.emptyMessage')}
          action={addPair}
        />
      ) : (
        <>
          <Section title={t(result ? 'localization.residuals' : 'localization.pairs')}>
            <Card flush>{draft.pairs.map(renderPair)}</Card>
            <Button variant="tinted" icon="add" title={addPair.label} onPress={addPair.onPress} />
          </Section>
          {result?.fit.planCount > 0 ? (
            <ResidualPlot pairs={result.pairs} residuals={result.fit.residuals} />
          ) : null}
          <LocalizationOptions
            frame={frame}
            draft={draft}
            result={result}
            onChange={localization.change}
          />
        </>
      )}
      {menus[modal.shown] ? (
        <MenuModal
          title={modal.shown === 'add' ? addPair.label : t('localization.title')}
          items={menus[modal.shown]}
          onClose={modal.close}
        />
      ) : null}
      {modal.shown === 'pair' ? (
        <PairModal onAdd={localization.addPairs} onClose={modal.close} />
      ) : null}
      {modal.shown === 'reuse' ? (
        <ReuseLocalizationModal
          jobId={job.id}
          onChoose={localization.change}
          onClose={modal.close}
        />
      ) : null}
      <MovementModal review={localization.review} />
    </Screen>
  );
};

export default LocalizationScreen;
