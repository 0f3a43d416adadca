import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dropsReadings, isOnGrid} from '../../formats/import/index.js';
import {Banner, Button, ErrorBanner, ProgressBar, Screen, Skeleton} from '../index.js';
import BadRows from './BadRows.jsx';
import FileChoices from './FileChoices.jsx';
import GridReadings from './GridReadings.jsx';
import PointPreview from './PointPreview.jsx';

const NOTHING = {points: [], problems: [], notices: []};

/** The preview of a `file` from `usePointFile`, above the one `action: {label, busy, onPress}`. */
const ImportReview = ({title, file, projectId, action, notice, children}) => {
  const {t} = useTranslation();
  const [settled, setSettled] = useState(false);
  const {settings, error, busy} = file;
  const {points, problems, notices} = file.listing ?? NOTHING;
  const findsGrid = points[0]?.n != null && isOnGrid(file);
  const ready = points.length > 0 && !busy && (settled || !findsGrid);

  return (
    <Screen
      title={title}
      subtitle={file.name}
      footer={
        <Button
          title={action.label}
          busy={action.busy}
          disabled={!ready}
          onPress={action.onPress}
        />
      }>
      {busy && !file.listing && !error ? (
        <>
          <ProgressBar label={t('common.loading')} progress={file.progress ?? 0} />
          <Skeleton />
        </>
      ) : null}
      <ErrorBanner error={error} />
      {file.listing && points.length === 0 ? (
        <Banner tone="danger" message={t('pointFile.noPoints')} />
      ) : null}
      {notices.map(({key, params}, index) => (
        <Banner key={index} tone="warning" message={t(key, params)} />
      ))}
      {dropsReadings(file) ? <Banner message={t('importing.coordinatesOnly')} /> : null}
      {notice}
      <BadRows problems={problems} />
      {findsGrid ? (
        <GridReadings
          positions={points}
          value={settings}
          projectId={projectId}
          onChange={file.change}
          onSettled={setSettled}
        />
      ) : null}
      {points.length > 0 ? (
        <PointPreview
          points={points}
          swapped={settings.swapped}
          metresPerUnit={settings.metresPerUnit}
        />
      ) : null}
      <FileChoices file={file} />
      {file.listing ? children : null}
    </Screen>
  );
};

export default ImportReview;
