import {bytesToLatin1} from '../../../src/formats/bytes.js';
import Choice from './Choice.jsx';
import Facts from './Facts.jsx';
import Toggle from './Toggle.jsx';

const FIXES = Object.entries({
  fixed: 'Fixed',
  float: 'Float',
  dgps: 'DGPS',
  single: 'Single',
  none: 'None',
  auto: 'Auto',
});
const RATES = [1, 5, 10, 20].map((hertz) => [hertz, `${hertz} Hz`]);

const ReceiverPanel = ({receiver, send}) => {
  const set = (changes) => send('receiver.set', changes);

  const handleLog = async ({target: {files}}) => {
    if (files.length === 0) return;
    send('receiver.replay', bytesToLatin1(new Uint8Array(await files[0].arrayBuffer())));
  };

  return (
    <fieldset>
      <legend>Receiver</legend>
      <Choice label="Fix" options={FIXES} value={receiver.fix} onChange={(fix) => set({fix})} />
      {receiver.fix === 'auto' ? <p>It is fixed only while corrections arrive.</p> : null}
      <Choice
        label="Rate"
        options={RATES}
        value={receiver.rateHz}
        onChange={(rateHz) => set({rateHz})}
      />
      <div className="row">
        <Toggle label="Noise" value={receiver.noise} onChange={(noise) => set({noise})} />
        <Toggle label="Sends GST" value={receiver.gst} onChange={(gst) => set({gst})} />
      </div>
      <div className="row">
        <Toggle label="Silent" value={receiver.silent} onChange={(silent) => set({silent})} />
        <Toggle label="In range" value={receiver.inRange} onChange={(inRange) => set({inRange})} />
      </div>
      <button onClick={() => send('receiver.dropLink')}>Drop the link</button>
      {receiver.replayEpochs ? (
        <button onClick={() => send('receiver.replay', null)}>
          Stop replaying {receiver.replayEpochs} epochs
        </button>
      ) : (
        <label>
          Replay an NMEA log
          <input type="file" onChange={handleLog} />
        </label>
      )}
      <Facts
        facts={{
          'Antenna offset': `${receiver.antennaOffsetM} m`,
          'TCP port': receiver.port,
          Connections: receiver.clients,
          'RTCM frames received': receiver.frames,
        }}
      />
    </fieldset>
  );
};

export default ReceiverPanel;
