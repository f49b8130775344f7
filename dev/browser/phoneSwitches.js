/** Each phone number has its own storage and switches. */
export const phoneNumber =
  Number(new URLSearchParams(window.location.search).get('phone')) || 1;

// localStorage shares a switch between the panel and the phone's frame, and keeps it across reloads.
const createSwitch = name => {
  const key = `phone-${phoneNumber}/${name}`;
  return {
    isOn: () => localStorage.getItem(key) === 'true',
    setOn: isOn => {
      localStorage.setItem(key, String(isOn));
      window.dispatchEvent(new StorageEvent('storage', { key }));
    },
    subscribe: listener => {
      window.addEventListener('storage', listener);
      return () => window.removeEventListener('storage', listener);
    },
  };
};

export const offlineSwitch = createSwitch('offline');
export const denyPushSwitch = createSwitch('denyPush');
