import {formatFixed} from '../../utils/format.js';

export const STATUS_TONES = {
  idle: 'muted',
  waiting: 'muted',
  connecting: 'info',
  connected: 'success',
  streaming: 'success',
  reconnecting: 'warning',
  retrying: 'warning',
  failed: 'danger',
};

export const TRANSPORT_ICONS = {classic: 'bluetooth', ble: 'bluetooth', tcp: 'wifi'};

export const formatAge = (seconds) => (seconds == null ? null : `${formatFixed(seconds, 0)} s`);

export const formatDistance = (metres) => {
  if (metres == null) return null;
  return metres < 1000 ? `${formatFixed(metres, 0)} m` : `${formatFixed(metres / 1000, 1)} km`;
};
