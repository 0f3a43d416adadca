import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  ErrorBanner,
  Screen,
  ShowMore,
  Skeleton,
} from '../../components/index.js';
import ReportCard from '../../components/report/ReportCard.jsx';
import ReportChoices from '../../components/report/ReportChoices.jsx';
import {useReports} from '../../hooks/report/useReports.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useOnline} from '../../hooks/useOnline.js';
import {useProject} from '../../hooks/useProjects.js';

const PAGE = 10;

const ReportList = ({reports, ...card}) => {
  const {t} = useTranslation();
  if (reports.length === 0) {
    return (
      <EmptyState
        icon="document-text"
        title={t('reports.emptyTitle')}
        message={t('reports.emptyMessage')}
      />
    );
  }
  const renderReport = (report) => <ReportCard key={report.id} report={report} {...card} />;
  return <ShowMore items={reports} step={PAGE} renderItem={renderReport} />;
};

const ReportsScreen = ({route}) => {
  const {t} = useTranslation();
  const {projectId} = route.params;
  const project = useProject(projectId);
  const {isLead} = useAccess(projectId);
  const online = useOnline();
  const {reports, loaded, choice, busy, generate, retry} = useReports(route.params);
  const footer = isLead && loaded && (
    <>
      <ReportChoices {...choice} />
      <Button
        icon="document-text"
        title={t('reports.generate')}
        busy={busy}
        disabled={!online || Boolean(choice.problem)}
        onPress={generate}
      />
    </>
  );

  return (
    <Screen title={t('reports.title')} subtitle={project?.name} footer={footer}>
      {isLead ? null : <Banner icon="lock-closed" message={t('reports.onlyLeads')} />}
      {isLead && !online ? <Banner icon="cloud-offline" message={t('reports.offline')} /> : null}
      {isLead && loaded ? <ErrorBanner tone="info" error={choice.problem} /> : null}
      {loaded ? (
        <ReportList reports={reports} jobs={choice.jobs} onRetry={isLead && retry} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
};

export default ReportsScreen;
