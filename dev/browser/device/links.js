import { showToast } from '../../../src/components/Toast';

// A computer has no dialer, maps app or app settings, so the preview reports the handover.
const reportHandover = async target =>
  showToast(`On a phone, this opens ${target}.`);

export const links = {
  callNumber: number => reportHandover(`the dialer with ${number}`),
  openDirections: ({ name }) => reportHandover(`the maps app at ${name}`),
  openSettings: () => reportHandover('the app’s settings'),
  openUrl: async url => {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
};
