/** A link ends once: by `close`, which the app calls, or by `lose`, which also tells the app. */
export const createEnding = (release, onClose) => {
  let open = true;
  const close = () => {
    if (!open) return;
    open = false;
    release();
  };
  const lose = () => {
    if (!open) return;
    close();
    onClose();
  };
  return {close, lose, isOpen: () => open};
};
