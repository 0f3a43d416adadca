import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Hint, List, MenuModal, Screen} from '../../components/index.js';
import IssueRow from '../../components/report/IssueRow.jsx';
import QualitySummary from '../../components/report/QualitySummary.jsx';
import DownloadProgress from '../../components/sync/DownloadProgress.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useIssueActions} from '../../hooks/report/useIssueActions.js';
import {useQualityCheck} from '../../hooks/report/useQualityCheck.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useProject} from '../../hooks/useProjects.js';

const ReportButton = ({navigation, projectId, jobId, hasPoints}) => {
  const {t} = useTranslation();
  const {isLead} = useAccess(projectId);
  const go = (params) => () => navigation.navigate('Reports', {projectId, ...params});
  if (projectId == null) {
    return <Hint align="center">{t('reports.needsProject')}</Hint>;
  }
  if (!isLead) return <Button variant="tinted" title={t('reports.title')} onPress={go()} />;
  return (
    <Button
      icon="document-text"
      title={t('reports.generate')}
      disabled={!hasPoints}
      onPress={go({jobIds: jobId && [jobId], start: true})}
    />
  );
};

const QualityScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {projectId, jobId} = route.params;
  const project = useProject(projectId);
  const result = useQualityCheck({projectId, jobId});
  const actionsFor = useIssueActions(projectId);
  const [wanted, setWanted] = useState('open');
  const [chosen, setChosen] = useState(null);
  const shown = result?.accepted.length > 0 ? wanted : 'open';
  const hasPoints = result?.pointCount > 0;
  const reports = projectId != null && {
    icon: 'documents-outline',
    label: t('reports.all'),
    onPress: () => navigation.navigate('Reports', {projectId}),
  };

  return (
    <Screen
      scroll={false}
      title={t('job.quality')}
      subtitle={jobId ? result?.jobNames.get(jobId) : project?.name}
      actions={[reports]}
      footer={
        <ReportButton
          navigation={navigation}
          projectId={projectId}
          jobId={jobId}
          hasPoints={hasPoints}
        />
      }>
      <DownloadProgress style={layoutStyles.page} />
      <List
        items={result?.[shown] ?? []}
        loading={!result}
        header={
          hasPoints ? <QualitySummary result={result} shown={shown} onShow={setWanted} /> : null
        }
        empty={
          hasPoints ? (
            <EmptyState
              icon="shield-checkmark"
              title={t('quality.clearTitle')}
              message={t('quality.clearMessage')}
            />
          ) : (
            <EmptyState
              icon="shield"
              tone="muted"
              title={t('point.emptyTitle')}
              message={t('point.noneIn.all')}
            />
          )
        }
        renderRow={(issue) => (
          <IssueRow
            issue={issue}
            projectId={projectId}
            jobName={result.jobNames.size > 1 && result.jobNames.get(issue.jobId)}
            onPress={() => setChosen(issue)}
          />
        )}
      />
      {chosen ? (
        <MenuModal title={chosen.name} items={actionsFor(chosen)} onClose={() => setChosen(null)} />
      ) : null}
    </Screen>
  );
};

export default QualityScreen;
