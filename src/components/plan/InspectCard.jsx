import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {useJob} from '../../hooks/useJob.js';
import {useMemberName} from '../../hooks/useMembers.js';
import {formatMetres, joinParts} from '../../utils/format.js';
import {Card, Figure, IconButton, Row, Stack, Text} from '../index.js';

const InspectCard = ({hit, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {job} = useJob();
  const nameOf = useMemberName(job.projectId);
  const {point, drawing, name, n, e, elev, design} = hit;
  const isJobPoint = point?.origin === 'job';
  const detail = point
    ? joinParts(
        point.code,
        isJobPoint ? job.projectId && nameOf(point.createdBy) : t('plan.reference'),
      )
    : joinParts(drawing?.text, drawing?.entityType, drawing?.name ?? t('lines.title'));

  const leaveFor = (route, params) => {
    onClose();
    navigation.navigate(route, params);
  };

  return (
    <Card role="region" aria-label={t('plan.selected')} style={[layoutStyles.column, styles.card]}>
      <Row gap="none">
        <Stack grow gap="none">
          <Text variant="strong" numberOfLines={1}>
            {name}
          </Text>
          {detail ? (
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </Stack>
        {isJobPoint ? (
          <IconButton
            icon="information-circle-outline"
            label={t('plan.details')}
            onPress={() => leaveFor('Point', {pointId: point.id})}
          />
        ) : null}
        <IconButton
          icon="flag-outline"
          tone="brand"
          label={t('plan.stakeOut')}
          onPress={() => leaveFor('Stakeout', {target: point ?? {name, n, e, elev, design}})}
        />
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      <Row wrap spread style={styles.figures}>
        {['n', 'e', 'elev'].map((axis) => (
          <Figure
            key={axis}
            variant="strong"
            label={t(`coordinate.${axis}`)}
            value={formatMetres(hit[axis])}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: SPACE.xs, paddingRight: SPACE.xs, paddingBottom: SPACE.md, gap: 0},
  figures: {paddingRight: SPACE.md},
});

export default InspectCard;
