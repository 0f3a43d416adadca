const START_TIMEOUT_MS = 10_000;

/**
 * `actions` is react-native-background-actions. Its headless task does nothing, but while one runs
 * React Native holds a wake lock and keeps firing timers with the screen off.
 */
export const createForegroundService = ({actions, permissions, appState}) => {
  /** Android lets only an app that is on screen start a foreground service. */
  const whenOnScreen = () =>
    new Promise((resolve) => {
      const check = () => {
        if (appState.currentState !== 'active') return;
        watch.remove();
        resolve();
      };
      const watch = appState.addEventListener('change', check);
      check();
    });

  /** Resolves once the service runs. Android kills an app that stops it any sooner. */
  const launch = (options) =>
    new Promise((resolve, reject) => {
      const timer = setTimeout(reject, START_TIMEOUT_MS, new Error('The service did not start'));
      const untilStopped = () => {
        clearTimeout(timer);
        resolve();
        return new Promise(() => {});
      };
      actions.start(untilStopped, options).catch(reject);
    });

  const start = async ({title, text}) => {
    await whenOnScreen();
    // If this is refused the service still runs, with its notification hidden.
    await permissions.requestNotifications();
    await whenOnScreen();
    await launch({
      taskName: 'InstrumentLink',
      taskTitle: title,
      taskDesc: text,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      foregroundServiceType: ['connectedDevice'],
    });
  };

  return {start, stop: () => actions.stop()};
};
