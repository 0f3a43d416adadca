import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../../context/ServicesContext.jsx';
import {useInstrumentAction} from '../../hooks/totalStation/useInstrumentAction.js';
import {useTotalStation} from '../../hooks/totalStation/useTotalStation.js';
import {usePreference} from '../../hooks/usePreference.js';
import {KEYED, PROTOCOLS} from '../../instruments/totalStation/protocols.js';
import {formatDms, formatMetres} from '../../utils/format.js';
import {optionsOf} from '../../utils/options.js';
import {Button, Card, DetailRow, Row, Select, Stack} from '../index.js';
import InstrumentOptions from './InstrumentOptions.jsx';
import TotalStationPrompts from './TotalStationPrompts.jsx';

const TrialReading = () => {
  const {t} = useTranslation();
  const {totalStation} = useServices();
  const [reading, setReading] = useState(null);
  const [read, busy, cancel] = useInstrumentAction(async (options, anglesOnly) => {
    setReading(null);
    setReading(await totalStation.read({targetHeightM: 0, anglesOnly, ...options}));
  });
  return (
    <Card>
      <DetailRow label={t('ts.hz')} value={formatDms(reading?.hzDeg)} />
      <DetailRow label={t('ts.zenith')} value={formatDms(reading?.zenithDeg)} />
      <DetailRow label={t('ts.slope')} value={formatMetres(reading?.slopeM)} />
      {busy ? (
        <Button variant="secondary" title={t('ts.stop')} onPress={cancel} />
      ) : (
        <Row equal>
          <Button variant="tinted" title={t('ts.readAngles')} onPress={() => read(true)} />
          <Button variant="tinted" title={t('ts.testShot')} onPress={() => read(false)} />
        </Row>
      )}
    </Card>
  );
};

const TotalStationSettings = () => {
  const {t} = useTranslation();
  const {protocol, online} = useTotalStation('protocol', 'online');
  const [, setProtocol] = usePreference('tsProtocol');
  return (
    <Stack>
      <Select
        label={t('ts.protocol')}
        hint={t(`ts.protocolHint.${protocol}`)}
        options={optionsOf(t, 'ts.protocols', Object.keys(PROTOCOLS))}
        value={protocol}
        onChange={setProtocol}
      />
      {online && protocol !== KEYED ? <TrialReading key={protocol} /> : null}
      {online ? (
        <Card flush>
          <InstrumentOptions />
        </Card>
      ) : null}
      <TotalStationPrompts />
    </Stack>
  );
};

export default TotalStationSettings;
