import {v4 as uuid} from 'uuid';
import {hasPosition} from '../../instruments/nmea/epoch.js';
import {byDistance} from '../../instruments/ntrip/sourceTable.js';
import {fetchSourceTable} from './casterConnection.js';

/**
 * The saved casters, `{id, host, port, tls, version, mountpoint, username}`, under the preference
 * `casters`, last used first. A password goes only to the keystore.
 */
export const createCastersService = ({platform, prefs, uid, gnss}) => {
  const list = () => prefs.get('casters') ?? [];
  const without = (id) => list().filter((caster) => caster.id !== id);
  const secretName = (id) => `caster.${uid}.${id}`;

  const passwordOf = async (id) => (await platform.secrets.get(secretName(id))) ?? '';

  const keepPassword = (id, password) =>
    password
      ? platform.secrets.set(secretName(id), password)
      : platform.secrets.remove(secretName(id));

  /** The same account on the same mountpoint is one profile. */
  const save = async ({host, port, tls, version, mountpoint, username, password}) => {
    const fields = {host, port, tls, version, mountpoint, username};
    const same = (caster) =>
      ['host', 'port', 'mountpoint', 'username'].every((key) => caster[key] === fields[key]);
    const profile = {id: list().find(same)?.id ?? uuid(), ...fields};
    await keepPassword(profile.id, password);
    await prefs.set({casters: [profile, ...without(profile.id)]});
    return profile;
  };

  const remove = async (id) => {
    await keepPassword(id, null);
    await prefs.set({casters: without(id)});
  };

  /** A caster's mountpoints, nearest to the rover first. */
  const mountpoints = async (caster) => {
    const table = await fetchSourceTable(platform.openCaster, caster);
    const {epoch} = gnss.state.getState();
    return byDistance(table, hasPosition(epoch) ? epoch : null);
  };

  return {list, save, remove, passwordOf, mountpoints};
};
