import {useRef, useState} from 'react';
import {createRoot} from 'react-dom/client';
import CasterPanel from './CasterPanel.jsx';
import Choice from './Choice.jsx';
import PhonePanel from './PhonePanel.jsx';
import ReceiverPanel from './ReceiverPanel.jsx';
import RoverPanel from './RoverPanel.jsx';
import TotalStationPanel from './TotalStationPanel.jsx';
import {useSimulators} from './useSimulators.js';

const SHAPES = Object.entries({phone: 'Phone', tablet: 'Tablet'});

const Preview = ({bridgeUrl}) => {
  const {status, error, send} = useSimulators(bridgeUrl);
  const [shape, setShape] = useState('phone');
  const frame = useRef(null);
  return (
    <>
      <main>
        <header>
          <h1>
            Tribrach <span>preview</span>
          </h1>
          <Choice label="Device" options={SHAPES} value={shape} onChange={setShape} />
        </header>
        <div className="stage">
          <iframe ref={frame} className={shape} title="Tribrach" src="./app.html" />
        </div>
      </main>
      <aside aria-label="Simulators">
        {error ? <p role="alert">{error.message}</p> : null}
        {status ? (
          <div className="cards">
            <RoverPanel world={status.world} send={send} />
            <ReceiverPanel receiver={status.receiver} send={send} />
            <PhonePanel onRestart={() => frame.current.contentWindow.location.reload()} />
            <CasterPanel caster={status.caster} send={send} />
            <TotalStationPanel totalStation={status.totalStation} send={send} />
          </div>
        ) : null}
      </aside>
    </>
  );
};

createRoot(document.getElementById('root')).render(<Preview {...window.previewSettings} />);
