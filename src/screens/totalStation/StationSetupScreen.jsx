import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  ErrorBanner,
  List,
  ListRow,
  Pill,
  Screen,
  Section,
  Stack,
  Subheading,
} from '../../components/index.js';
import BacksightCheckModal from '../../components/totalStation/BacksightCheckModal.jsx';
import NewSetupChoices from '../../components/totalStation/NewSetupChoices.jsx';
import TotalStationPrompts from '../../components/totalStation/TotalStationPrompts.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {useShotCounts} from '../../hooks/totalStation/useShotCounts.js';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {useRecords} from '../../hooks/useRecords.js';
import {formatDateTime} from '../../utils/dates.js';
import {joinParts} from '../../utils/format.js';

const SetupRow = ({setup, count, navigation}) => {
  const {t} = useTranslation();
  const {problem} = useJob().deriver.setups.solve(setup.id);
  return (
    <ListRow
      icon="telescope"
      title={setup.name}
      subtitle={joinParts(
        formatDateTime(setup.createdAt),
        count != null && t('point.count', {count}),
      )}
      trailing={problem && <Pill tone="danger" label={t('ts.standing.broken')} />}
      onPress={() => navigation.navigate('Setup', {setupId: setup.id})}
    />
  );
};

const StationSetupScreen = ({navigation}) => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const {setup, station, problem, ready} = useTotalStation('setup', 'station', 'problem', 'ready');
  const {records} = useRecords('setups', job.id);
  const others = useMemo(
    () => records.filter(({id}) => id !== setup?.id).reverse(),
    [records, setup],
  );
  const countOf = useShotCounts();
  const [checking, setChecking] = useState(false);
  const rowOf = (each) => (
    <SetupRow setup={each} count={countOf(each.id)} navigation={navigation} />
  );

  const header = (
    <Stack gap="lg" style={layoutStyles.page}>
      {setup ? (
        <Section title={t('setup.current')}>
          <ErrorBanner error={problem} />
          <Card flush>
            {rowOf(setup)}
            <ListRow
              icon="checkmark-done"
              title={t('setup.checkBacksight')}
              disabled={!ready}
              onPress={() => setChecking(true)}
            />
          </Card>
        </Section>
      ) : null}
      {canAdd ? <NewSetupChoices /> : null}
      {others.length > 0 ? <Subheading>{t('setup.earlier')}</Subheading> : null}
    </Stack>
  );

  return (
    <Screen title={t('setup.title')} subtitle={job.name} scroll={false}>
      <List items={others} header={header} renderRow={rowOf} extraData={countOf} />
      {checking && station ? (
        <BacksightCheckModal setup={setup} station={station} onClose={() => setChecking(false)} />
      ) : null}
      <TotalStationPrompts />
    </Screen>
  );
};

export default StationSetupScreen;
