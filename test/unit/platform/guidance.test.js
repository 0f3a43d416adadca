import {createSpeech} from '../../../src/platform/guidance/speech.js';
import {createVibrate} from '../../../src/platform/guidance/vibrate.js';

test('a new sentence replaces the one that is still queued', async () => {
  let queue = [];
  const speech = createSpeech({
    speak: async (text, {language}) => queue.push([text, language]),
    stop: async () => {
      queue = [];
    },
  });
  await speech.say('North 5 metres', 'en');
  await speech.say('북쪽으로 2미터', 'ko');
  expect(queue).toEqual([['북쪽으로 2미터', 'ko']]);
});

test('speech is at Android’s normal rate', async () => {
  const Speech = {speak: jest.fn(), stop: jest.fn()};
  await createSpeech(Speech).say('North 5 metres', 'en');
  expect(Speech.speak.mock.lastCall[1].rate).toBe(1);
});

test('a vibration starts at once', () => {
  const Vibration = {vibrate: jest.fn()};
  createVibrate(Vibration)([100, 50, 100]);
  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 100, 50, 100]);
});
