import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from '../../../src/native/viewCapture';
import { setPlatform } from './support/platform';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

test.each([
  ['ios', { width: 500, height: 350 }],
  ['android', { width: 1500, height: 1050 }],
])('requests the size in the unit of %s', async (platform, expectedSize) => {
  setPlatform(platform);
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  await viewCapture.captureView({}, { width: 1500, height: 1050 });
  expect(captureRef.mock.lastCall[1]).toMatchObject(expectedSize);
});
