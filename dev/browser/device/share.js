import { showToast } from '../../../src/components/Toast';

export const share = {
  shareText: async ({ message }) => {
    await navigator.clipboard.writeText(message);
    showToast('Copied. On a phone, this opens the share sheet.');
  },
  shareImage: async ({ photo, fileName }) => {
    Object.assign(document.createElement('a'), {
      href: photo.uri,
      download: fileName,
    }).click();
  },
};
