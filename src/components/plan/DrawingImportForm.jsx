import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {CODE_PAGES} from '../../formats/dxf/header.js';
import {useDrawingImport} from '../../hooks/plan/useDrawingImport.js';
import {DRAWING_UNITS} from '../../survey/drawing/units.js';
import GridReadings from '../exchange/GridReadings.jsx';
import SourceCrsPicker from '../frames/SourceCrsPicker.jsx';
import {Button, ChipGroup, ErrorBanner, Page, Select, Skeleton} from '../index.js';
import DrawingSummary from './DrawingSummary.jsx';

const DrawingImportForm = ({name, opened, projectId}) => {
  const {t} = useTranslation();
  const form = useDrawingImport({name, opened, projectId});
  const {choices, choose, preview} = form;
  const [settled, setSettled] = useState(false);
  const unitName = (units) => t(`drawings.unit.${units}`);
  const sample = preview.result?.codePageSample;

  const footer = (
    <Button
      title={t('drawings.import', {units: unitName(choices.units)})}
      icon="download-outline"
      busy={form.saving}
      disabled={!settled || preview.busy || !preview.result?.count}
      onPress={form.save}
    />
  );

  return (
    <Page footer={footer}>
      <GridReadings
        positions={opened.positions}
        projectId={projectId}
        value={form.reading}
        onChange={form.chooseReading}
        onSettled={setSettled}
      />
      <ErrorBanner error={preview.error} />
      {preview.result ? <DrawingSummary {...preview.result} /> : null}
      {preview.busy && !preview.result ? <Skeleton /> : null}
      <Select
        icon="resize-outline"
        label={t('drawings.units')}
        hint={
          opened.declaredUnits
            ? t('drawings.unitsDeclared', {units: unitName(opened.declaredUnits)})
            : t('drawings.unitsUndeclared')
        }
        options={Object.keys(DRAWING_UNITS).map((value) => ({value, label: unitName(value)}))}
        value={choices.units}
        onChange={(units) => choose({units})}
      />
      <SourceCrsPicker value={choices.crsId} onChange={(crsId) => choose({crsId})} />
      <ChipGroup
        label={t('drawings.axes')}
        options={[
          {value: false, label: t('drawings.axesUsual')},
          {value: true, label: t('drawings.axesSwapped')},
        ]}
        value={choices.swapped}
        onChange={(swapped) => choose({swapped})}
      />
      {sample ? (
        <Select
          icon="language-outline"
          label={t('importing.encoding')}
          hint={t('drawings.encodingSample', {sample})}
          options={[
            {value: null, label: t('drawings.encodingAuto')},
            ...CODE_PAGES.map((value) => ({value, label: value})),
          ]}
          value={choices.encoding}
          onChange={(encoding) => choose({encoding})}
        />
      ) : null}
    </Page>
  );
};

export default DrawingImportForm;
