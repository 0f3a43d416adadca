// Airplane mode. It is kept in localStorage, so it outlives a reload, and the panel, which is
// another document of the same origin, can switch it.
const KEY = 'preview.offline';

export const isOffline = () => localStorage.getItem(KEY) === 'true';

export const setOffline = (offline) => {
  localStorage.setItem(KEY, String(offline));
  dispatchEvent(new StorageEvent('storage', {key: KEY}));
};

export const watchNetwork = (onChange) => {
  const handleStorage = ({key}) => key === KEY && onChange(!isOffline());
  onChange(!isOffline());
  addEventListener('storage', handleStorage);
  return () => removeEventListener('storage', handleStorage);
};
