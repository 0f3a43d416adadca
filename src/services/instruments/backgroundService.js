import {createStore} from 'zustand/vanilla';
import {createI18n} from '../../config/i18n.js';
import {createQueue} from '../queue.js';
import {stopAll} from '../subscriptions.js';
import {createCountdown} from '../timers.js';

/** An instrument that stays away this long has been packed up, and the phone may sleep. */
const GIVE_UP_MS = 15 * 60_000;

/** Keeps the app running with the screen off, for as long as it has an instrument. */
export const createBackgroundService = ({platform, settings, instruments}) => {
  const state = createStore(() => ({refused: false}));
  const links = [instruments.gnss, instruments.ts];
  const inTurn = createQueue();
  let held = false;

  const start = () => {
    const {t} = createI18n(settings.get('language') ?? platform.locale);
    const notification = {title: t('link.notification.title'), text: t('link.notification.text')};
    return platform.foregroundService.start(notification);
  };

  const hold = (wanted) => {
    giveUp.stop();
    if (wanted === held) return;
    held = wanted;
    inTurn(wanted ? start : () => platform.foregroundService.stop()).then(
      () => state.setState({refused: false}),
      () => state.setState({refused: wanted}),
    );
  };

  const giveUp = createCountdown(GIVE_UP_MS, () => hold(false));

  const follow = () => {
    const statuses = links.map((link) => link.state.getState().status);
    if (statuses.includes('connected')) hold(true);
    else if (held && statuses.includes('reconnecting')) giveUp.restart();
    else hold(false);
  };

  const stops = links.map((link) => link.state.subscribe(follow));
  follow();

  const dispose = () => {
    stopAll(stops);
    hold(false);
  };

  return {state, dispose};
};
