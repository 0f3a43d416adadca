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
