import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {usePointCount} from '../../hooks/job/usePointCount.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {Hint, IconButton, IconDisc, Row, Stack, Text, Touchable} from '../index.js';
import JobSyncPill from '../sync/JobSyncPill.jsx';

const JobRow = ({job, onOpen, onMenu}) => {
  const {t} = useTranslation();
  const count = usePointCount(job.id);
  return (
    <Row gap="none" style={styles.row}>
      <Touchable onPress={onOpen} style={[layoutStyles.grow, styles.body]}>
        <IconDisc name="locate" />
        <Stack grow gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {job.name}
          </Text>
          <Hint numberOfLines={1}>{crsLabel(t, job.crsId)}</Hint>
          <Row wrap>
            <JobSyncPill job={job} />
            {count === undefined ? null : (
              <Text variant="caption" tone="muted">
                {t('point.count', {count})}
              </Text>
            )}
          </Row>
        </Stack>
      </Touchable>
      {onMenu ? (
        <IconButton
          icon="ellipsis-vertical"
          tone="muted"
          label={t('common.optionsFor', {name: job.name})}
          onPress={onMenu}
        />
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {paddingRight: SPACE.xs},
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingLeft: SPACE.lg,
    paddingVertical: SPACE.md,
  },
});

export default JobRow;
