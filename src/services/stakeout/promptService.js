const PULSES_MS = {close: [80], arrived: [180, 90, 180]};

/** Vibration and speech, as far as the user wants them. */
export const createPromptService = ({platform, prefs}) => {
  const wanted = (key) => prefs.get(key) ?? true;
  return {
    pulse: (kind) => {
      if (wanted('vibration')) platform.vibrate(PULSES_MS[kind]);
    },
    /** Resolves to false if the phone cannot speak, which turns speech off. */
    say: async (text, language) => {
      try {
        if (wanted('speech')) await platform.speech.say(text, language);
        return true;
      } catch {
        await prefs.set({speech: false});
        return false;
      }
    },
  };
};
