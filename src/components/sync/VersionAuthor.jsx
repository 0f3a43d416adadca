import {useMemberName} from '../../hooks/useMembers.js';
import {formatDateTime} from '../../utils/dates.js';
import {Stack, Text} from '../index.js';

/** Who made a version, and when. */
const VersionAuthor = ({label, version}) => {
  const nameOf = useMemberName(version.projectId);
  return (
    <Stack gap="none" role="group" aria-label={label}>
      <Text variant="caption" tone="brand">
        {label}
      </Text>
      <Text variant="strong">{nameOf(version.updatedBy)}</Text>
      <Text variant="caption" tone="muted">
        {formatDateTime(version.updatedAt)}
      </Text>
    </Stack>
  );
};

export default VersionAuthor;
