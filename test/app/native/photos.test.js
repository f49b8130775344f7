import FastImage from '@d11/react-native-fast-image';
import { OfflineManager } from '@maplibre/maplibre-react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import Share from 'react-native-share';
import { files } from '../../../src/native/files';
import { imageCache } from '../../../src/native/Image';
import { photoPicker } from '../../../src/native/photoPicker';
import { share } from '../../../src/native/share';
import {
  Dirs,
  readFile,
  resetFileSystem,
  storedFiles,
} from './support/fakeFileAccess';
import { setPlatform } from './support/platform';

jest.mock('react-native-file-access', () =>
  require('./support/fakeFileAccess'),
);
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@d11/react-native-fast-image', () => ({
  clearDiskCache: jest.fn(),
  clearMemoryCache: jest.fn(),
}));
jest.mock('@maplibre/maplibre-react-native', () => ({
  OfflineManager: { clearAmbientCache: jest.fn() },
}));

const CONTENT = 'pixels';
const DATA_PHOTO = {
  uri: `data:image/jpeg;base64,${btoa(CONTENT)}`,
  type: 'image/jpeg',
};

const pickPhoto = overrides => {
  storedFiles.set('/tmp/picked', CONTENT);
  const asset = {
    uri: 'file:///tmp/picked',
    type: 'image/jpg',
    width: 4,
    height: 3,
  };
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...asset, ...overrides }],
  });
  return photoPicker.pickPhoto();
};

beforeEach(() => {
  resetFileSystem();
  jest.clearAllMocks();
});

describe('photoPicker', () => {
  test('returns the picked file with its dimensions', async () => {
    const photo = await pickPhoto();
    expect(photo).toMatchObject({ width: 4, height: 3 });
    expect(readFile(photo.uri)).toBe(CONTENT);
  });

  test('returns null when canceled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });
    expect(await photoPicker.pickPhoto()).toBeNull();
  });

  test('asks for a quality at which HEIC is re-encoded', async () => {
    await pickPhoto();
    expect(launchImageLibrary.mock.lastCall[0].quality).toBeLessThan(1);
  });

  test.each([
    ['image/jpg', 'image/jpeg'],
    ['image/heic', 'image/jpeg'],
    ['image/png', 'image/png'],
  ])('reports %s as %s', async (type, expectedType) => {
    expect((await pickPhoto({ type })).type).toBe(expectedType);
  });

  test.each([
    ['permission', 'photoPermission'],
    ['others', 'imageUnreadable'],
  ])('maps the error %s to %s', async (errorCode, code) => {
    launchImageLibrary.mockResolvedValue({ errorCode });
    await expect(photoPicker.pickPhoto()).rejects.toMatchObject({ code });
  });

  test('rejects a file that the system cannot decode', async () => {
    await expect(pickPhoto({ width: -1 })).rejects.toMatchObject({
      code: 'imageUnreadable',
    });
  });

  test('removes the copy of the original that Android leaves', async () => {
    const copyPath = `${Dirs.CacheDir}/rn_image_picker_lib_temp_1.jpg`;
    storedFiles.set(copyPath, 'original');
    await pickPhoto();
    expect(storedFiles.has(copyPath)).toBe(false);
  });
});

describe.each(['android', 'ios'])('files on %s', platform => {
  beforeEach(() => {
    setPlatform(platform);
  });

  test('uploads a persisted photo after the cache is cleared', async () => {
    const photo = await files.persist(await pickPhoto());
    await imageCache.clear();
    expect(readFile((await files.toFormPart(photo)).uri)).toBe(CONTENT);
  });

  test('gives a form part a file URI, a type and a name', async () => {
    expect(await files.toFormPart(await files.persist(DATA_PHOTO))).toEqual({
      uri: expect.stringMatching(/^file:\/\/\//),
      type: 'image/jpeg',
      name: expect.stringMatching(/\.jpg$/),
    });
  });

  test('removes a persisted photo', async () => {
    await files.remove(await files.persist(DATA_PHOTO));
    expect(storedFiles.size).toBe(0);
  });
});

describe('files', () => {
  test('finds a persisted photo after iOS moves the container', async () => {
    const photo = await files.persist(DATA_PHOTO);
    const [oldPath] = storedFiles.keys();
    storedFiles.clear();
    storedFiles.set(oldPath.replace('/container/', '/moved/'), CONTENT);
    jest.replaceProperty(Dirs, 'DocumentDir', '/moved/Documents');
    expect(readFile((await files.toFormPart(photo)).uri)).toBe(CONTENT);
  });

  test('uploads a data URI without writing a file', async () => {
    expect((await files.toFormPart(DATA_PHOTO)).uri).toBe(DATA_PHOTO.uri);
    expect(storedFiles.size).toBe(0);
  });

  test('reports a missing file as a permanent failure', async () => {
    await expect(
      files.toFormPart({ uri: 'file:///missing.jpg' }),
    ).rejects.toMatchObject({
      code: 'imageUnreadable',
      isTransient: false,
    });
  });

  test('ignores the removal of a missing file', async () => {
    await expect(
      files.remove({ uri: 'file:///missing.jpg' }),
    ).resolves.toBeUndefined();
  });
});

describe('share', () => {
  test.each(['São Paulo #1.jpg', 'Biel/Bienne.jpg'])(
    'shares a readable file named %s',
    async fileName => {
      await share.shareImage({ photo: DATA_PHOTO, fileName });
      expect(readFile(Share.open.mock.lastCall[0].url)).toBe(CONTENT);
    },
  );

  test('shares the same file name twice', async () => {
    const request = { photo: await pickPhoto(), fileName: 'rome.jpg' };
    await share.shareImage(request);
    await share.shareImage(request);
    expect(Share.open).toHaveBeenCalledTimes(2);
  });

  test('does not treat a dismissed share sheet as a failure', async () => {
    await share.shareText({ title: 'Alfama', message: 'Lisbon' });
    expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
  });
});

describe('imageCache', () => {
  test('erases picked and shared photos', async () => {
    await share.shareImage({ photo: await pickPhoto(), fileName: 'rome.jpg' });
    await imageCache.clear();
    expect(storedFiles.size).toBe(0);
  });

  test('keeps a picked photo when only downloads are cleared', async () => {
    await pickPhoto();
    await imageCache.clearDownloads();
    expect(storedFiles.size).toBe(1);
  });

  test('erases downloaded images and map tiles', async () => {
    await imageCache.clear();
    expect(FastImage.clearMemoryCache).toHaveBeenCalled();
    expect(FastImage.clearDiskCache).toHaveBeenCalled();
    expect(OfflineManager.clearAmbientCache).toHaveBeenCalled();
  });
});
