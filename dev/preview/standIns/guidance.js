/** A desktop cannot shake, so each prompt is also a `guidance` event on the window. */
const announce = (detail) => window.dispatchEvent(new CustomEvent('guidance', {detail}));

const stop = async () => window.speechSynthesis.cancel();

const say = async (text, language) => {
  await stop();
  announce({said: text});
  window.speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), {lang: language}));
};

export const createGuidanceStandIns = () => ({
  speech: {say, stop},
  vibrate: (patternMs) => announce({vibrated: patternMs}),
});
