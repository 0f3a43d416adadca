import {useState} from 'react';
import {KOREAN_SYSTEMS, project, suggestCrsId, unproject} from '../../../src/survey/crs/index.js';
import Choice from './Choice.jsx';

const STEPS = [0.01, 0.1, 1, 10].map((metres) => [metres, `${metres} m`]);
const WAYS = [
  {Down: ['up', -1], '↑ North': ['north', 1], Up: ['up', 1]},
  {'← West': ['east', -1], '↓ South': ['north', -1], 'East →': ['east', 1]},
];
const DEGREES = 'Latitude and longitude';

const NumberInput = ({label, ...input}) => (
  <label>
    {label}
    <input required inputMode="decimal" pattern="-?\d+(\.\d*)?" {...input} />
  </label>
);

/** Shows where the pole is, and moves it to whatever is typed over that. */
const PlaceForm = ({world: {tip, poleHeightM}, crsId, send}) => {
  const grid = crsId === DEGREES ? null : project(crsId, tip);

  const place = async (form) => {
    const {pole, h, ...typed} = Object.fromEntries(form);
    await send('world.place', {...(grid ? unproject(crsId, typed) : typed), h});
    await send('world.setPoleHeight', pole);
  };

  return (
    <form action={place}>
      {grid ? (
        <div className="row">
          <NumberInput label="Northing" name="n" defaultValue={grid.n.toFixed(3)} />
          <NumberInput label="Easting" name="e" defaultValue={grid.e.toFixed(3)} />
        </div>
      ) : (
        <div className="row">
          <NumberInput label="Latitude" name="lat" defaultValue={tip.lat.toFixed(8)} />
          <NumberInput label="Longitude" name="lon" defaultValue={tip.lon.toFixed(8)} />
        </div>
      )}
      <div className="row">
        <NumberInput label="Ellipsoidal h" name="h" defaultValue={tip.h.toFixed(3)} />
        <NumberInput label="Pole height" name="pole" defaultValue={poleHeightM.toFixed(3)} />
        <button>Place</button>
      </div>
    </form>
  );
};

const RoverPanel = ({world, send}) => {
  const [step, setStep] = useState(1);
  const [crsId, setCrsId] = useState(suggestCrsId(world.tip));
  const systems = new Set([
    DEGREES,
    crsId,
    suggestCrsId(world.tip),
    ...KOREAN_SYSTEMS.map(({id}) => id),
  ]);
  return (
    <fieldset>
      <legend>Pole tip</legend>
      <select
        aria-label="Coordinate system"
        value={crsId}
        onChange={({target}) => setCrsId(target.value)}>
        {Array.from(systems, (id) => (
          <option key={id}>{id}</option>
        ))}
      </select>
      <PlaceForm key={JSON.stringify([world, crsId])} world={world} crsId={crsId} send={send} />
      <Choice label="Step" options={STEPS} value={step} onChange={setStep} />
      {WAYS.map((ways, row) => (
        <div key={row} className="row">
          {Object.entries(ways).map(([name, [axis, sign]]) => (
            <button key={name} onClick={() => send('world.walk', {[axis]: sign * step})}>
              {name}
            </button>
          ))}
        </div>
      ))}
    </fieldset>
  );
};

export default RoverPanel;
