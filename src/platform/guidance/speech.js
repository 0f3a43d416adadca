// The library's own default is iOS's normal rate, which on Android is half speed.
const NORMAL_RATE = 1;

export const createSpeech = (Speech) => ({
  /** The library queues what it is given, and an old direction is a wrong one, so it stops first. */
  say: async (text, language) => {
    await Speech.stop();
    await Speech.speak(text, {language, rate: NORMAL_RATE, ducking: true});
  },
});
