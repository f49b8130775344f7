import { Linking, Platform } from 'react-native';
import { ServiceError } from '../services/ServiceError';

const rejectLink = ({ message }) => {
  throw new ServiceError({ code: 'linkUnavailable', message });
};

const openLink = url => Linking.openURL(url).catch(rejectLink);

const buildMapUrl = ({ name, lat, lon }) => {
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(name)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?ll=${lat},${lon}&q=${label}`
    : `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
};

// A short code can start with "#", which would otherwise begin the URL's fragment.
const buildPhoneUrl = number =>
  `tel:${number.replace(/[^\d+*#]/g, '').replaceAll('#', '%23')}`;

// iOS can refuse a number with "#" or "*", which she can still dial by hand.
const callNumber = number =>
  Linking.openURL(buildPhoneUrl(number)).catch(({ message }) => {
    throw new ServiceError({ code: 'callUnavailable', message, number });
  });

export const links = {
  callNumber,
  openDirections: place => openLink(buildMapUrl(place)),
  openSettings: () => Linking.openSettings().catch(rejectLink),
  // URLs come from editors and imported data, and other schemes can trigger actions in other apps.
  openUrl: async url => {
    if (!/^https?:\/\//i.test(url))
      rejectLink({ message: `URL ${url} is not http or https` });
    await openLink(url);
  },
};
