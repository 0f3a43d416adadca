import {useTranslation} from 'react-i18next';
import {useMemberName} from '../../hooks/useMembers.js';
import {hasReason} from '../../survey/quality/issues.js';
import {describeIssue} from '../../utils/describeIssue.js';
import {joinParts} from '../../utils/format.js';
import {ListRow} from '../index.js';

const ICONS = {
  conflict: 'git-compare',
  failedCheck: 'repeat',
  stakeout: 'flag',
  setup: 'telescope',
};

const iconOf = (issue) =>
  ICONS[Object.keys(ICONS).find((rule) => hasReason(issue, rule))] ?? 'warning';

const IssueRow = ({issue, projectId, jobName, onPress}) => {
  const {t} = useTranslation();
  const nameOf = useMemberName(projectId);
  const {acceptance} = issue;
  const verdict = acceptance ? `\n${nameOf(acceptance.createdBy)}: “${acceptance.note}”` : '';
  return (
    <ListRow
      icon={acceptance ? 'checkmark-done' : iconOf(issue)}
      tone={acceptance ? 'muted' : 'warning'}
      title={joinParts(issue.name, jobName)}
      subtitle={describeIssue(t, issue) + verdict}
      onPress={onPress}
    />
  );
};

export default IssueRow;
