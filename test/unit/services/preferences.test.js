import {loadPreferences} from '../../../src/services/preferencesService.js';

/** Of the writes that are under way together, the last to start lands first. */
const createRacingStorage = () => {
  const rows = new Map();
  const waiting = [];
  return {
    getItem: async (key) => rows.get(key) ?? null,
    setItem: (key, value) =>
      new Promise((resolve) => {
        waiting.push(() => resolve(rows.set(key, value)));
        setImmediate(() => waiting.pop()());
      }),
  };
};

test('the last choice is the one that is saved', async () => {
  const storage = createRacingStorage();
  const memory = await loadPreferences(storage);
  await Promise.all([memory.set({pole: '2.0'}), memory.set({pole: '2.05'})]);
  expect((await loadPreferences(storage)).get('pole')).toBe('2.05');
});

test('a failed save is reported, and the next one makes up for it', async () => {
  const storage = createRacingStorage();
  const memory = await loadPreferences(storage);
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  await expect(memory.set({pole: '1.8'})).rejects.toThrow('disk full');
  await memory.set({code: 'MH'});
  expect((await loadPreferences(storage)).state.getState()).toEqual({pole: '1.8', code: 'MH'});
});
