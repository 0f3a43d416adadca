import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {makeStyles, useTheme} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {RADIUS} from '../../css/theme.js';
import {useOpenJob} from '../../hooks/job/useOpenJob.js';
import {usePointCount} from '../../hooks/job/usePointCount.js';
import {useProject} from '../../hooks/useProjects.js';
import {joinParts} from '../../utils/format.js';
import {Card, Hint, Icon, Row, Stack, Text} from '../index.js';

/** One tap from the first screen to measuring in the last job. */
const ContinueCard = ({job}) => {
  const {t} = useTranslation();
  const styles = useStyles();
  const {colors} = useTheme();
  const openJob = useOpenJob();
  const project = useProject(job.projectId);
  const count = usePointCount(job.id);
  return (
    <Card
      aria-label={t('home.continueJob', {name: job.name})}
      onPress={() => openJob(job.id, 'Topo')}>
      <Row gap="md">
        <Stack grow gap="xs">
          <Text variant="label" tone="brand">
            {t('home.continue')}
          </Text>
          <Text variant="subtitle" numberOfLines={2}>
            {job.name}
          </Text>
          <Hint numberOfLines={2}>
            {joinParts(
              project?.name ?? t('home.localJob'),
              count !== undefined && t('point.count', {count}),
            )}
          </Hint>
        </Stack>
        <View style={[layoutStyles.centred, styles.go]}>
          <Icon name="arrow-forward" size={28} color={colors.onPrimary} />
        </View>
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({colors}) => ({
  go: {width: 56, height: 56, borderRadius: RADIUS.pill, backgroundColor: colors.primary},
}));

export default ContinueCard;
