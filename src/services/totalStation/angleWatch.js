const PAUSE_MS = 400;
const PAUSE_AFTER_FAULT_MS = 5000;

/** Keeps `state.angles` following the telescope, until the function that it returns is called. */
export const watchAngles = ({state, connection, readings}) => {
  let timer = null;
  let watching = true;

  const poll = async () => {
    let pauseMs = PAUSE_MS;
    if (state.getState().can.follow) {
      // A fault shows as unknown angles here. The next reading that the user asks for names it.
      const angles = await connection.withDriver(readings.glance).catch(() => null);
      if (!watching) return;
      state.setState({angles});
      if (!angles) pauseMs = PAUSE_AFTER_FAULT_MS;
    }
    timer = setTimeout(poll, pauseMs);
  };
  poll();

  return () => {
    watching = false;
    clearTimeout(timer);
  };
};
