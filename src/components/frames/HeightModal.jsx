import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {number, object} from 'yup';
import {useForm} from '../../hooks/useForm.js';
import {HEIGHTS} from '../../survey/heights.js';
import {formatMetres} from '../../utils/format.js';
import {PRISM_INPUTS, prismFields, prismValues} from '../../utils/setupInputs.js';
import {message, typedNumber} from '../../utils/validation.js';
import {Field, FormModal, NumberField, Row, Select} from '../index.js';
import PrismFields from '../totalStation/PrismFields.jsx';

const differs = (values, stored) =>
  Object.keys(stored).some((name) => (values[name] ?? '') !== stored[name]);

const schemaFor = (source, prism) =>
  object({
    first: number(),
    last: number(),
    antennaOffsetM: typedNumber({min: -1, max: 1, optional: true}),
    ...PRISM_INPUTS,
    heightM: typedNumber({...HEIGHTS[source], optional: true}).test(
      'either',
      message('correct.enterHeight'),
      (heightM, {parent}) =>
        heightM != null || Boolean(parent.antennaOffsetM) || differs(parent, prism),
    ),
  });

/** The true height or prism for a run of points from `heightRuns`, or for a stretch of it. */
const HeightModal = ({run: {source, heightM, points}, onSubmit, onClose}) => {
  const {t} = useTranslation();
  const options = useMemo(
    () => points.map(({name, code}, value) => ({value, label: name, detail: code})),
    [points],
  );
  const prism = prismValues(points[0].observation);
  const form = useForm({
    schema: schemaFor(source, prism),
    initialValues: {first: 0, last: points.length - 1, heightM: '', antennaOffsetM: '', ...prism},
    onSubmit: ({first, last, ...values}) => {
      const chosen = points.slice(Math.min(first, last), Math.max(first, last) + 1);
      return onSubmit(
        chosen.map(({id}) => id),
        {...values, prism: differs(values, prism) ? prismFields(values) : null},
      );
    },
  });
  const storedAs = (value) => t('correct.storedAs', {value: formatMetres(value)});
  return (
    <FormModal
      form={form}
      title={t(`correct.modalTitle.${source}`)}
      submitLabel={t('correct.preview')}
      onClose={onClose}>
      <Row equal>
        <Field as={Select} name="first" label={t('correct.first')} options={options} />
        <Field as={Select} name="last" label={t('correct.last')} options={options} />
      </Row>
      <NumberField
        name="heightM"
        unit="m"
        label={t(`correct.trueHeight.${source}`)}
        hint={heightM == null ? t('correct.emptyKeeps') : storedAs(heightM)}
      />
      {source === 'gnss' ? (
        <NumberField
          name="antennaOffsetM"
          unit="m"
          label={t('correct.trueOffset')}
          hint={`${storedAs(points[form.values.first].observation.antennaOffsetM)} ${t('correct.emptyKeeps')}`}
        />
      ) : (
        <PrismFields />
      )}
    </FormModal>
  );
};

export default HeightModal;
