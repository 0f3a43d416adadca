/** A desktop cannot shake, so each prompt is also a `guidance` event on the window. */
const announce = (detail) => window.dispatchEvent(new CustomEvent('guidance', {detail}));

const say = async (text, language) => {
  window.speechSynthesis.cancel();
  announce({said: text});
  window.speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), {lang: language}));
};

export const createGuidanceStandIns = () => ({
  speech: {say},
  vibrate: (patternMs) => announce({vibrated: patternMs}),
});
