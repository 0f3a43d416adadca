import Facts from './Facts.jsx';
import Toggle from './Toggle.jsx';

const CasterPanel = ({caster, send}) => {
  const set = (changes) => send('caster.set', changes);
  const facts = {
    Host: caster.host,
    Port: caster.port,
    Username: caster.username,
    Password: caster.password,
    Requests: caster.requests,
    'Positions received': caster.positions,
  };
  return (
    <fieldset>
      <legend>Caster</legend>
      <Facts facts={facts} />
      <div className="row">
        <Toggle label="Refuses logins" value={caster.refuse} onChange={(refuse) => set({refuse})} />
        <Toggle label="Sends nothing" value={caster.silent} onChange={(silent) => set({silent})} />
      </div>
      <button onClick={() => send('caster.dropLink')}>Drop the stream</button>
    </fieldset>
  );
};

export default CasterPanel;
