import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  ErrorBanner,
  ListRow,
  Row,
  Screen,
  Text,
} from '../../components/index.js';
import AlignmentDetailsModal from '../../components/roads/AlignmentDetailsModal.jsx';
import AlignmentPreview from '../../components/roads/AlignmentPreview.jsx';
import AlignmentTableModal from '../../components/roads/AlignmentTableModal.jsx';
import {useAlignmentEditor} from '../../hooks/roads/useAlignmentEditor.js';
import {useAlignments} from '../../hooks/roads/useAlignments.js';
import {useModal} from '../../hooks/useModal.js';
import {isStartEquation} from '../../survey/roads/editing.js';
import {crsLabel} from '../../utils/describeCrs.js';

const TABLE_ICONS = {
  ips: 'share-social',
  profile: 'trending-up',
  crossFalls: 'swap-horizontal',
  equations: 'git-compare',
};

const rowCount = (alignment, table) =>
  alignment[table].filter((row) => table !== 'equations' || !isStartEquation(alignment, row))
    .length;

const AlignmentScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {choose} = useAlignments();
  const editor = useAlignmentEditor(route.params.alignment, navigation.goBack);
  const {draft, alignment, problem, editable} = editor;
  const modal = useModal(draft.ips?.length === 0 ? 'ips' : null);
  const sheet = {
    alignment: alignment ?? draft,
    onChange: editor.setDraft,
    onClose: modal.close,
  };

  const tables = Object.keys(TABLE_ICONS).filter((table) =>
    table === 'ips' ? draft.ips : alignment,
  );
  const renderTable = (table) => (
    <ListRow
      key={table}
      icon={TABLE_ICONS[table]}
      title={t(`alignment.table.${table}`)}
      trailing={<Text tone="muted">{t('alignment.rows', {count: rowCount(draft, table)})}</Text>}
      onPress={modal.opener(table)}
    />
  );

  const workOn = (routeName) => () => {
    choose(draft.id);
    navigation.navigate(routeName, undefined, {pop: true});
  };
  const footer = editor.unsaved ? (
    <Button
      title={t('common.save')}
      disabled={!alignment}
      busy={editor.saving}
      onPress={editor.save}
    />
  ) : (
    <Row equal>
      <Button variant="tinted" title={t('crossSection.short')} onPress={workOn('CrossSection')} />
      <Button title={t('road.title')} onPress={workOn('RoadStakeout')} />
    </Row>
  );

  return (
    <Screen
      title={draft.name}
      subtitle={crsLabel(t, draft.crsId)}
      actions={[
        editable &&
          draft.id && {icon: 'trash-outline', label: t('common.delete'), onPress: editor.remove},
      ]}
      footer={footer}>
      {editable ? null : <Banner icon="lock-closed" message={t('alignment.readOnly')} />}
      {alignment ? (
        <AlignmentPreview alignment={alignment} />
      ) : (
        <ErrorBanner tone="warning" error={problem} />
      )}
      <Card flush>
        {editable ? (
          <ListRow icon="create" title={t('alignment.details')} onPress={modal.opener('details')} />
        ) : null}
        {tables.map(renderTable)}
      </Card>
      {modal.shown === 'details' ? <AlignmentDetailsModal {...sheet} /> : null}
      {modal.shown in TABLE_ICONS ? (
        <AlignmentTableModal table={modal.shown} editable={editable} {...sheet} />
      ) : null}
    </Screen>
  );
};

export default AlignmentScreen;
