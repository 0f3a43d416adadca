export const createSpeech = (Speech) => ({
  /** The library queues what it is given, and an old direction is a wrong one, so it stops first. */
  say: async (text, language) => {
    await Speech.stop();
    await Speech.speak(text, {language, ducking: true});
  },
});
