import {useTranslation} from 'react-i18next';
import {describeError} from '../../utils/describeError.js';
import GridReadings from '../exchange/GridReadings.jsx';
import SourceCrsPicker from '../frames/SourceCrsPicker.jsx';
import {Banner, Button, Card, ChipGroup, Select, SwitchRow} from '../index.js';
import AlignmentPreview from './AlignmentPreview.jsx';

const MOST_REFUSALS = 10;

const Several = ({designs, importing: {index, setIndex, choices, choose, keepOnlyShown}}) => {
  const {t} = useTranslation();
  const options = designs.map(({alignment}, i) => ({
    value: i,
    label: alignment.name,
    detail: choices[i].included ? undefined : t('alignment.leftOut'),
  }));
  return (
    <>
      <Select
        label={t('alignment.ofTotal', {number: index + 1, total: designs.length})}
        options={options}
        value={index}
        onChange={setIndex}
      />
      <Card flush>
        <SwitchRow
          title={t('alignment.include')}
          value={choices[index].included}
          onChange={(included) => choose({included})}
        />
        <Button variant="ghost" title={t('alignment.onlyThis')} onPress={keepOnlyShown} />
      </Card>
    </>
  );
};

const Refusals = ({refused}) => {
  const {t} = useTranslation();
  if (refused.length === 0) return null;
  const lines = refused
    .slice(0, MOST_REFUSALS)
    .map(({name, problem}) => `${name}: ${describeError(t, problem)}`);
  return (
    <Banner
      tone="danger"
      title={t('alignment.refused', {count: refused.length})}
      message={lines.join('\n')}
    />
  );
};

/** What a file holds, and the choices of a `useAlignmentImport()` about it. */
const ImportChoices = ({found: {designs, refused}, importing, onSettled}) => {
  const {t} = useTranslation();
  const {reading, changeReading, positions, index, choices, choose, shown} = importing;
  const {profiles, findings} = designs[index];
  const axes = [
    {value: false, label: t('coordinate.northing')},
    {value: true, label: t('coordinate.easting')},
  ];
  return (
    <>
      <Refusals refused={refused} />
      <GridReadings
        positions={positions}
        value={reading}
        onChange={changeReading}
        onSettled={onSettled}
      />
      {designs.length > 1 ? <Several designs={designs} importing={importing} /> : null}
      {profiles.length > 1 ? (
        <Select
          label={t('alignment.table.profile')}
          hint={t('alignment.severalProfiles', {total: profiles.length})}
          options={profiles.map(({name}, i) => ({value: i, label: name || String(i + 1)}))}
          value={choices[index].profile}
          onChange={(profile) => choose({profile})}
        />
      ) : null}
      <AlignmentPreview alignment={shown} findings={findings} />
      <ChipGroup
        label={t('alignment.axes')}
        options={axes}
        value={reading.swapped}
        onChange={(swapped) => changeReading({swapped})}
      />
      <SourceCrsPicker value={reading.crsId} onChange={(crsId) => changeReading({crsId})} />
    </>
  );
};

export default ImportChoices;
