import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {layoutStyles} from '../../css/layoutStyles.js';
import {isHorizontalLength} from '../../survey/calculations/index.js';
import {ChipGroup, IconButton, Input, Row, Text} from '../index.js';
import PointPicker from '../points/PointPicker.jsx';
import PointPickerModal from '../points/PointPickerModal.jsx';

export const LETTERS = 'ABCD';

const Corners = ({points, pick, dropLast}) => {
  const {t} = useTranslation();
  const [listing, setListing] = useState(false);
  const add = t('calculations.addCorner');
  return (
    <Row>
      <Text variant="strong" style={layoutStyles.grow}>
        {t('calculations.corners', {count: points.length})}
      </Text>
      <IconButton variant="filled" icon="list" label={add} onPress={() => setListing(true)} />
      <IconButton
        variant="filled"
        icon="backspace-outline"
        label={t('calculations.dropCorner')}
        disabled={points.length === 0}
        onPress={dropLast}
      />
      {listing ? (
        <PointPickerModal title={add} onChange={pick} onClose={() => setListing(false)} />
      ) : null}
    </Row>
  );
};

const Slots = ({points, setPoint}) => {
  const {t} = useTranslation();
  const slots = points.map((point, i) => (
    <PointPicker
      compact
      key={i}
      label={t('calculations.point', {letter: LETTERS[i]})}
      value={point && {name: point.name || t('calculations.onDrawing')}}
      onChange={(chosen) => setPoint(i, chosen)}
    />
  ));
  return (
    <>
      <Row equal>{slots.slice(0, 2)}</Row>
      {slots.length > 2 ? <Row equal>{slots.slice(2)}</Row> : null}
    </>
  );
};

/** The points and typed values of a `useCalculation()`. */
const CalculationInputs = ({calculation}) => {
  const {t} = useTranslation();
  const {kind, inputs, typed, errors, type, onGround, setOnGround} = calculation;
  const fields = Object.entries(inputs).map(([name, sort]) => (
    <Input
      compact
      key={name}
      label={t(`calculations.input.${name}`)}
      keyboardType="numeric"
      placeholder={sort === 'angle' ? t('calculations.anglePlaceholder') : undefined}
      selectTextOnFocus
      value={typed[name] ?? ''}
      error={errors[name] && t(errors[name].key, errors[name].params)}
      onChangeText={(text) => type(name, text)}
    />
  ));
  return (
    <>
      {kind === 'area' ? <Corners {...calculation} /> : <Slots {...calculation} />}
      {fields.length > 0 ? <Row equal>{fields}</Row> : null}
      {Object.values(inputs).some(isHorizontalLength) ? (
        <ChipGroup
          hideLabel
          label={t('calculations.lengthsAre')}
          options={[
            {value: false, label: t('calculations.onGrid')},
            {value: true, label: t('calculations.onGround')},
          ]}
          value={onGround}
          onChange={setOnGround}
        />
      ) : null}
    </>
  );
};

export default CalculationInputs;
