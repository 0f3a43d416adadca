/** From the Instrument screen of a connected receiver, to the Corrections form, filled in. */
export const enterCaster = async (phone, {host, port, username, password, mountpoint}) => {
  await phone.tapRow('Corrections');
  await phone.fill({
    Host: host,
    Port: port,
    Username: username,
    Password: password,
    Mountpoint: mountpoint,
  });
};

/** From the job's menu, with the receiver connected, and back to it. */
export const startCorrections = async (phone, sim) => {
  await phone.tap('Instrument');
  await enterCaster(phone, sim.caster);
  await phone.tap('Connect');
  await phone.see('Streaming');
  await phone.backTo();
};
