import {useTranslation} from 'react-i18next';
import {Banner, Header, ScreenFrame} from '../../components/index.js';
import JobPlan from '../../components/plan/JobPlan.jsx';
import {useIsPlanEmpty} from '../../hooks/plan/useScene.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';

const PlanScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const empty = useIsPlanEmpty();
  return (
    <ScreenFrame>
      <Header
        title={t('plan.title')}
        subtitle={job.name}
        actions={[
          {
            icon: 'documents-outline',
            label: t('drawings.title'),
            onPress: () => navigation.navigate('Drawings'),
          },
        ]}
      />
      {empty ? (
        <Banner
          flush
          title={t('plan.emptyTitle')}
          message={t('plan.emptyMessage')}
          action={canAdd && {label: t('plan.import'), onPress: () => navigation.navigate('Import')}}
        />
      ) : null}
      <JobPlan />
    </ScreenFrame>
  );
};

export default PlanScreen;
