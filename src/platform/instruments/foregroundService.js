const untilStopped = () => new Promise(() => {});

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

  const start = async ({title, text}) => {
    await whenOnScreen();
    // If this is refused the service still runs, with its notification hidden.
    await permissions.requestNotifications();
    await actions.start(untilStopped, {
      taskName: 'InstrumentLink',
      taskTitle: title,
      taskDesc: text,
      taskIcon: {name: 'ic_notification', type: 'drawable'},
      foregroundServiceType: ['connectedDevice'],
    });
  };

  return {start, stop: () => actions.stop()};
};
