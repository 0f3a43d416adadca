import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FrameCard from '../../components/frames/FrameCard.jsx';
import HeightModal from '../../components/frames/HeightModal.jsx';
import MovementModal from '../../components/frames/MovementModal.jsx';
import {
  EmptyState,
  Hint,
  List,
  ListRow,
  Screen,
  Section,
  Stack,
  Toolbar,
} from '../../components/index.js';
import {useServices} from '../../context/ServicesContext.jsx';
import {useAmendment} from '../../hooks/frames/useAmendment.js';
import {useHeightRuns} from '../../hooks/frames/useHeightRuns.js';
import {useAction} from '../../hooks/useAction.js';
import {useJob} from '../../hooks/useJob.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {prismValues} from '../../utils/setupInputs.js';

const RunRow = ({run: {source, heightM, points, createdBy, editable}, nameOf, onPress}) => {
  const {t} = useTranslation();
  const names = new Set([points[0].name, points[points.length - 1].name]);
  const height = formatMetres(heightM);
  const {prismMm} = prismValues(points[0].observation);
  return (
    <ListRow
      icon={editable ? 'swap-vertical' : 'lock-closed'}
      tone={editable ? undefined : 'muted'}
      title={heightM == null ? t('correct.allGnss') : t(`correct.run.${source}`, {height})}
      subtitle={joinParts(
        [...names].join(' – '),
        t('point.count', {count: points.length}),
        prismMm && `${t('ts.prism')} ${prismMm} mm`,
        createdBy &&
          (editable ? nameOf(createdBy) : t('correct.whoCan', {name: nameOf(createdBy)})),
      )}
      onPress={editable ? onPress : undefined}
    />
  );
};

const CorrectPointsScreen = () => {
  const {t} = useTranslation();
  const {amendments} = useServices();
  const {job} = useJob();
  const {runs, loaded} = useHeightRuns();
  const nameOf = useMemberName(job.projectId);
  const {amend, review} = useAmendment();
  const [chosen, setChosen] = useState(null);

  const [handleUndo] = useAction((planUndo) =>
    amend(planUndo, {
      title: t('correct.undoTitle'),
      done: t('amend.undone'),
    }),
  );

  const handleCorrect = async (pointIds, correction) => {
    const applied = await amend(
      (task) => amendments.planHeights(job.id, pointIds, correction, task),
      {
        title: t('correct.reviewTitle'),
        done: t('correct.done', {count: pointIds.length}),
      },
    );
    if (applied) setChosen(null);
  };

  const header = (
    <Toolbar>
      <Stack gap="lg">
        <FrameCard onUndo={handleUndo} />
        <Section title={t('correct.heights')}>
          <Hint>{t('correct.heightsHint')}</Hint>
        </Section>
      </Stack>
    </Toolbar>
  );

  return (
    <Screen scroll={false} title={t('correct.title')} subtitle={job.name}>
      <List
        items={runs}
        loading={!loaded}
        header={header}
        renderRow={(run) => <RunRow run={run} nameOf={nameOf} onPress={() => setChosen(run)} />}
        empty={
          <EmptyState icon="swap-vertical" tone="muted" title={t('correct.nothingMeasured')} />
        }
      />
      {chosen ? (
        <HeightModal run={chosen} onSubmit={handleCorrect} onClose={() => setChosen(null)} />
      ) : null}
      <MovementModal review={review} />
    </Screen>
  );
};

export default CorrectPointsScreen;
