import {useTranslation} from 'react-i18next';
import {compareVersions} from '../../utils/describeVersions.js';
import {Button, Card, DetailRow, Row, Stack} from '../index.js';
import VersionAuthor from './VersionAuthor.jsx';

/** One version of a point, with what differs from the `current` one marked. */
const VersionCard = ({label, version, current, onRestore}) => {
  const {t} = useTranslation();
  return (
    <Card>
      <Row spread wrap>
        <VersionAuthor label={label} version={version} />
        {onRestore ? (
          <Button variant="tinted" title={t('point.restore')} onPress={() => onRestore(version)} />
        ) : null}
      </Row>
      <Stack gap="none">
        {compareVersions(t, 'points', current, version).map((line) => (
          <DetailRow
            key={line.label}
            label={line.label}
            tone={line.differs ? 'warning' : undefined}
            value={line.apart ? `(${line.apart})  ${line.b}` : line.b}
          />
        ))}
      </Stack>
    </Card>
  );
};

export default VersionCard;
