import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {makeStyles} from '../../context/ThemeContext.jsx';
import {layoutStyles} from '../../css/layoutStyles.js';
import {SPACE} from '../../css/theme.js';
import {useProjectStatus} from '../../hooks/projects/useProjectStatus.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {Card, Hint, Icon, IconDisc, Pill, Row, Text} from '../index.js';
import RolePill from './RolePill.jsx';

const ProjectCard = ({project}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const status = useProjectStatus(project);
  const {id, name, defaultCrsId, role, removed} = project;
  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Project', {projectId: id})}>
      <Row gap="md">
        <IconDisc name="map" tone={removed ? 'muted' : 'brand'} />
        <View style={layoutStyles.grow}>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          <Hint numberOfLines={1}>{crsLabel(t, defaultCrsId)}</Hint>
        </View>
        <Icon name="chevron-forward" size={18} tone="muted" />
      </Row>
      <Row style={styles.foot}>
        <Icon name={status.icon} size={16} tone="muted" />
        <Text variant="caption" tone="muted" style={layoutStyles.grow}>
          {status.text}
        </Text>
        {removed ? (
          <Pill icon="lock-closed" label={t('projects.readOnly')} />
        ) : (
          <RolePill role={role} />
        )}
      </Row>
    </Card>
  );
};

const useStyles = makeStyles(({colors}) => ({
  card: {gap: SPACE.md, paddingBottom: SPACE.sm},
  foot: {
    paddingTop: SPACE.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
}));

export default ProjectCard;
