import {formatDms} from '../../../src/utils/format.js';
import Choice from './Choice.jsx';
import Facts from './Facts.jsx';
import Toggle from './Toggle.jsx';

const FAULTS = Object.entries({
  none: 'No fault',
  silent: 'Silent',
  checksum: 'Damaged replies',
  notLevel: 'Not level',
  noDistance: 'No distance',
  anglesOnly: 'Angles only',
});

const constants = (words) => [0, -30].map((mm) => [mm, `${words} ${mm} mm`]);

const TotalStationPanel = ({totalStation, send}) => {
  const {display, heightM, gon, fault, prismMm, appliedMm} = totalStation;
  const setter = (name) => (value) => send('totalStation.set', {[name]: value});
  const toggle = (name, label) => (
    <Toggle label={label} value={totalStation[name]} onChange={setter(name)} />
  );
  const angle = (degrees) => (gon ? `${(degrees / 0.9).toFixed(4)} gon` : formatDms(degrees));
  const facts = {
    Hz: angle(display.hzDeg),
    V: angle(display.zenithDeg),
    'Slope distance': display.slopeM == null ? 'Turned away' : `${display.slopeM.toFixed(3)} m`,
    'Instrument height': `${heightM.toFixed(3)} m`,
  };
  return (
    <fieldset>
      <legend>Total station</legend>
      <button onClick={() => send('totalStation.standAtPole')}>Stand it where the pole is</button>
      <Facts facts={facts} />
      <div className="row">
        {toggle('faceRight', 'Face right')}
        {toggle('gon', 'Gon')}
        {toggle('motorised', 'Motors')}
      </div>
      <Choice
        label="Prism"
        options={constants('Prism')}
        value={prismMm}
        onChange={setter('prismMm')}
      />
      <Choice
        label="Constant set on the instrument"
        options={constants('Set to')}
        value={appliedMm}
        onChange={setter('appliedMm')}
      />
      <select
        aria-label="Fault"
        value={fault}
        onChange={({target}) => setter('fault')(target.value)}>
        {FAULTS.map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </fieldset>
  );
};

export default TotalStationPanel;
