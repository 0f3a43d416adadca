import {useTranslation} from 'react-i18next';
import {Button, EmptyState, List, ListRow, MenuModal, Screen} from '../../components/index.js';
import TwoPointsModal from '../../components/roads/TwoPointsModal.jsx';
import {usePickAlignmentFile} from '../../hooks/roads/useAlignmentFile.js';
import {useAlignments} from '../../hooks/roads/useAlignments.js';
import {useStationStyle} from '../../hooks/roads/useStationStyle.js';
import {useAccess} from '../../hooks/useAccess.js';
import {useJob} from '../../hooks/useJob.js';
import {useModal} from '../../hooks/useModal.js';
import {keyedCrsId} from '../../survey/frame/index.js';
import {newAlignment} from '../../survey/roads/elements.js';
import {roadOf} from '../../survey/roads/road.js';
import {stationLabel} from '../../survey/roads/stationText.js';
import {lineBetween} from '../../survey/stakeout/lines.js';
import {joinParts} from '../../utils/format.js';

const AlignmentsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {job, frame} = useJob();
  const {canAdd} = useAccess(job.projectId);
  const {alignments, loaded} = useAlignments();
  const [style] = useStationStyle();
  const pickFile = usePickAlignmentFile();
  const modal = useModal(route.params?.adding && canAdd ? 'menu' : null);
  const edit = (alignment) => alignment && navigation.navigate('Alignment', {alignment});

  const source = (name, icon, onPress) => ({
    icon,
    label: t(`alignment.${name}`),
    detail: t(`alignment.${name}Detail`),
    onPress,
  });
  const name = `${t('alignment.one')} ${alignments.length + 1}`;
  const sources = [
    source(
      'fromFile',
      'document-text',
      async () => (await pickFile()) && navigation.navigate('AlignmentImport'),
    ),
    source('fromIps', 'keypad', () =>
      edit(newAlignment({name, crsId: keyedCrsId(frame), ips: []})),
    ),
    source('fromDrawing', 'map', () => navigation.navigate('AlignmentFromDrawing')),
    source('fromPoints', 'analytics', modal.opener('points')),
  ];

  const renderRow = (alignment) => {
    const road = roadOf(alignment);
    const range = [road.start, road.end].map((station) => stationLabel(road, station, style));
    const subtitle = joinParts(
      range.join(' – '),
      alignment.profile.length > 1 && t('alignment.table.profile'),
    );
    return (
      <ListRow
        icon="trail-sign"
        title={alignment.name}
        subtitle={subtitle}
        onPress={() => edit(alignment)}
      />
    );
  };

  return (
    <Screen
      title={t('alignment.title')}
      scroll={false}
      footer={
        canAdd && <Button icon="add" title={t('alignment.add')} onPress={modal.opener('menu')} />
      }>
      <List
        items={alignments}
        loading={!loaded}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="trail-sign"
            title={t('alignment.emptyTitle')}
            message={t('alignment.emptyMessage')}
          />
        }
      />
      {modal.shown === 'menu' ? (
        <MenuModal title={t('alignment.add')} items={sources} onClose={modal.close} />
      ) : null}
      {modal.shown === 'points' ? (
        <TwoPointsModal
          onChoose={(from, to) => edit(lineBetween(frame, from, to))}
          onClose={modal.close}
        />
      ) : null}
    </Screen>
  );
};

export default AlignmentsScreen;
