import {fetchFiles} from '../../../src/services/sync/files/fetchFiles.js';

const DAY_MS = 86_400_000;

test('old and large reports wait for a tap, but what the crew shares always downloads', async () => {
  const records = [
    {id: 'old report', ops: ['server:1'], size: 1e5, createdAt: 0},
    {id: 'large report', ops: ['server:2'], size: 3e7, createdAt: 9 * DAY_MS},
    {id: 'new report', ops: ['server:3'], size: 1e5, createdAt: 9 * DAY_MS},
    {id: 'geoid', ops: ['lead:1'], size: 3e7, createdAt: 0},
  ];
  const fetched = [];
  await new Promise((resolve, onError) => {
    const fetch = async (projectId, id) => fetched.push(id) && id === 'geoid' && resolve();
    const services = {
      clock: {now: () => 10 * DAY_MS},
      store: {view: () => ({records, subscribe: () => {}})},
      sharedFiles: {has: async () => false, fetch},
    };
    fetchFiles(services, 'project', {onProgress: () => {}, onError});
  });
  expect(fetched).toEqual(['new report', 'geoid']);
});
