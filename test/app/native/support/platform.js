import { Platform } from 'react-native';

afterEach(() => jest.restoreAllMocks());

/** Sets `Platform.OS` until the test ends. The preset's default is ios. */
export const setPlatform = name => jest.replaceProperty(Platform, 'OS', name);
