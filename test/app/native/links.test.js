import { Linking } from 'react-native';
import { links } from '../../../src/native/links';
import { setPlatform } from './support/platform';

beforeEach(() => {
  Linking.openURL.mockReset().mockResolvedValue(true);
});

test('dials a number without its formatting', async () => {
  await links.callNumber('+351 (21) 342-1623');
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+351213421623');
});

test.each([
  ['ios', 'https://maps.apple.com/?ll=38.7,-9.1&q=A%26B%20%28Sul%29'],
  ['android', 'geo:38.7,-9.1?q=38.7,-9.1(A%26B%20%28Sul%29)'],
])(
  'opens a labeled pin in the maps app of %s',
  async (platform, expectedUrl) => {
    setPlatform(platform);
    await links.openDirections({ name: 'A&B (Sul)', lat: 38.7, lon: -9.1 });
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  },
);

test('reports a link that no app handles', async () => {
  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await expect(links.openUrl('https://example.com')).rejects.toMatchObject({
    code: 'linkUnavailable',
  });
});

test('reports the number of a call that the phone refuses', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  await expect(links.callNumber('#8891')).rejects.toMatchObject({
    code: 'callUnavailable',
    details: { number: '#8891' },
  });
});

test('opens a web address', async () => {
  await links.openUrl('https://example.com/tour');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/tour');
});

test('refuses a URL of another scheme', async () => {
  await expect(links.openUrl('sms:123')).rejects.toThrow('not http or https');
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each([
  ['#8891', 'tel:%238891'],
  ['*123', 'tel:*123'],
])('keeps the symbol of the short code %s', async (number, expectedUrl) => {
  await links.callNumber(number);
  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
