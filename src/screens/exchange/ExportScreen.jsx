import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import CsvOptions from '../../components/exchange/CsvOptions.jsx';
import {Banner, Button, EmptyState, Row, Screen, Select} from '../../components/index.js';
import {usualColumns} from '../../formats/export/csv.js';
import {EXPORT_FORMATS} from '../../formats/export/index.js';
import {useExport} from '../../hooks/exchange/useExport.js';
import {useJob, useJobPoints} from '../../hooks/useJob.js';
import {usePreference} from '../../hooks/usePreference.js';
import {isCheck} from '../../survey/observations.js';
import {crsLabel} from '../../utils/describeCrs.js';
import {joinParts} from '../../utils/format.js';

const summarize = (points) => {
  const surveyed = points.filter((point) => !isCheck(point));
  const withoutElevation = surveyed.filter(({elev}) => elev == null).length;
  return {count: surveyed.length, withoutElevation, columns: usualColumns(surveyed)};
};

const ExportScreen = () => {
  const {t} = useTranslation();
  const {job} = useJob();
  const {points, loaded} = useJobPoints();
  const {count, withoutElevation, columns} = useMemo(() => summarize(points), [points]);
  const [formatId, setFormatId] = usePreference('exportFormat', 'csv');
  const [chosen, setChosen] = usePreference('csvExport');
  const csv = formatId === 'csv' ? {columns, eastFirst: false, header: true, ...chosen} : null;
  const send = useExport(job.id, formatId, csv);

  if (loaded && points.length === 0) {
    return (
      <Screen title={t('exporting.title')}>
        <EmptyState
          icon="share-outline"
          title={t('exporting.empty')}
          message={t('exporting.noPoints')}
        />
      </Screen>
    );
  }

  const disabled = csv?.columns.length === 0;
  const formats = Object.keys(EXPORT_FORMATS).map((id) => ({
    value: id,
    label: t(`exporting.format.${id}`),
    detail: t(`exporting.use.${id}`),
  }));
  return (
    <Screen
      title={t('exporting.title')}
      subtitle={joinParts(t('point.count', {count}), crsLabel(t, job.crsId))}
      footer={
        <Row equal>
          <Button
            variant="tinted"
            icon="save-outline"
            title={t('common.save')}
            disabled={disabled}
            onPress={() => send('save')}
          />
          <Button
            icon="share-social-outline"
            title={t('exporting.share')}
            disabled={disabled}
            onPress={() => send('share')}
          />
        </Row>
      }>
      <Select
        icon="document-outline"
        label={t('exporting.formatLabel')}
        hint={t(`exporting.use.${formatId}`)}
        options={formats}
        value={formatId}
        onChange={setFormatId}
      />
      {withoutElevation > 0 && formatId !== 'tribrach' ? (
        <Banner tone="warning" message={t('exporting.noElevation', {count: withoutElevation})} />
      ) : null}
      {csv ? (
        <CsvOptions options={csv} onChange={(change) => setChosen({...chosen, ...change})} />
      ) : null}
    </Screen>
  );
};

export default ExportScreen;
