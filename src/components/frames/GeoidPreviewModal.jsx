import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {gridBounds} from '../../survey/geoid/grid.js';
import {MAX_GEOID_NAME} from '../../survey/records/frames.js';
import {formatLatitudes, formatLongitudes, formatSpacing} from '../../utils/describeGeoid.js';
import {formatMetres} from '../../utils/format.js';
import {optionsOf} from '../../utils/options.js';
import {requiredText} from '../../utils/validation.js';
import {ChipGroup, DetailRow, Field, FormModal, Stack, TextField} from '../index.js';

const SCHEMA = object({name: requiredText(MAX_GEOID_NAME), kind: string()});

/** What a geoid file holds, before it is saved. */
const GeoidPreviewModal = ({model: {grid, values, name, kind}, onSave, onClose}) => {
  const {t} = useTranslation();
  const form = useForm({schema: SCHEMA, initialValues: {name, kind}, onSubmit: onSave});
  const bounds = gridBounds(grid);
  const kinds = optionsOf(t, 'geoids.kind', ['national', 'user']);
  return (
    <FormModal form={form} title={t('geoids.previewTitle')} onClose={onClose}>
      <TextField name="name" label={t('geoids.name')} />
      <Stack gap="none">
        <DetailRow label={t('coordinate.lat')} value={formatLatitudes(bounds)} />
        <DetailRow label={t('coordinate.lon')} value={formatLongitudes(bounds)} />
        <DetailRow label={t('geoids.spacing')} value={formatSpacing(grid.latStep, grid.lonStep)} />
        <DetailRow label={t('geoids.nodes')} value={`${grid.rows} × ${grid.columns}`} />
        <DetailRow
          label={t('geoids.heights')}
          value={`${formatMetres(values.leastM)} – ${formatMetres(values.greatestM)} m`}
        />
        {values.coverage < 1 ? (
          <DetailRow label={t('geoids.coverage')} value={`${Math.floor(100 * values.coverage)}%`} />
        ) : null}
      </Stack>
      <Field as={ChipGroup} name="kind" label={t('geoids.saveAs')} options={kinds} />
    </FormModal>
  );
};

export default GeoidPreviewModal;
