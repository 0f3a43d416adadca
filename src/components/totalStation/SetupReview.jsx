import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../css/theme.js';
import {toDegrees} from '../../survey/plane.js';
import {differencesOf} from '../../survey/totalStation/checks.js';
import {sightAzimuth} from '../../survey/totalStation/station.js';
import {formatDms, formatFixed, formatLength, formatMetres, joinParts} from '../../utils/format.js';
import {
  Banner,
  Card,
  DetailRow,
  ErrorBanner,
  Icon,
  ListRow,
  Pill,
  Section,
  Stack,
} from '../index.js';
import SightDifferences from './SightDifferences.jsx';
import SightModal from './SightModal.jsx';
import StationModal from './StationModal.jsx';

const EditableRow = ({onEdit, ...row}) => (
  <ListRow
    chevron={false}
    onPress={onEdit}
    trailing={onEdit ? <Icon name="create-outline" size={20} tone="muted" /> : null}
    {...row}
  />
);

const Verdict = ({problem, agrees}) => {
  const {t} = useTranslation();
  if (problem) {
    const tone = problem.key === 'setupProblem.tooFewSights' ? 'info' : 'danger';
    return <ErrorBanner tone={tone} error={problem} />;
  }
  return agrees ? null : <Banner tone="warning" message={t('setup.checkFailed')} />;
};

const SightCard = ({solved, sight, onEdit}) => {
  const {t} = useTranslation();
  const {station} = solved;
  const azimuth = station && formatDms(toDegrees(sightAzimuth(station, sight)));
  return (
    <Card flush>
      <EditableRow
        icon="flag"
        tone={sight.use === 'none' ? 'muted' : 'info'}
        title={sight.target?.name ?? t('setup.azimuthMark')}
        subtitle={joinParts(
          azimuth,
          sight.slopeM == null ? t('setup.anglesOnly') : formatLength(sight.slopeM),
        )}
        onEdit={onEdit}
      />
      {station && sight.target ? (
        <Stack gap="xs" style={styles.figures}>
          <SightDifferences differences={differencesOf(solved, sight)} />
          {sight.use === 'all' ? null : <Pill label={t(`setup.uses.${sight.use}`)} />}
        </Stack>
      ) : null}
    </Card>
  );
};

const StationCard = ({setup, station, onEdit}) => {
  const {t} = useTranslation();
  return (
    <Card flush>
      <EditableRow
        icon="telescope"
        title={setup.name}
        subtitle={`${t('setup.instrumentHeight')} ${formatLength(setup.instrumentHeightM)}`}
        onEdit={onEdit}
      />
      {station ? (
        <Stack gap="none" style={styles.figures}>
          <DetailRow label={t('coordinate.northing')} value={formatMetres(station.n)} />
          <DetailRow label={t('coordinate.easting')} value={formatMetres(station.e)} />
          <DetailRow label={t('coordinate.elev')} value={formatMetres(station.elev)} />
          {station.elev == null && station.h != null ? (
            <DetailRow label={t('coordinate.h')} value={formatMetres(station.h)} />
          ) : null}
          <DetailRow label={t('setup.scale')} value={formatFixed(station.grid.scale, 7)} />
          {station.sigmaM == null ? null : (
            <DetailRow label={t('setup.sigma')} value={formatMetres(station.sigmaM)} />
          )}
        </Stack>
      ) : null}
    </Card>
  );
};

/** A solved setup with its residuals. With `onChange(fields)`, its parts can be corrected. */
const SetupReview = ({solved, onChange}) => {
  const {t} = useTranslation();
  const {setup} = solved;
  const [editing, setEditing] = useState(null);
  const editor = (part) => (onChange ? () => setEditing(part) : undefined);
  const modal = {setup, onChange, onClose: () => setEditing(null)};
  return (
    <>
      <Verdict {...solved} />
      {setup.sights.length > 0 ? (
        <Section title={setup.method === 'known' ? t('setup.backsight') : t('setup.residuals')}>
          {setup.sights.map((sight, i) => (
            <SightCard key={i} solved={solved} sight={sight} onEdit={editor(i)} />
          ))}
        </Section>
      ) : null}
      <Section title={t('setup.station')}>
        <StationCard {...solved} onEdit={editor('station')} />
      </Section>
      {editing === 'station' ? <StationModal {...modal} /> : null}
      {setup.sights[editing] ? <SightModal {...modal} sight={setup.sights[editing]} /> : null}
    </>
  );
};

const styles = StyleSheet.create({figures: {paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md}});

export default SetupReview;
