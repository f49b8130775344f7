import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { launchImageLibrary } from 'react-native-image-picker';
import { ServiceError } from '../services/ServiceError';
import {
  createFileName,
  ensureDirectory,
  removePath,
  TEMPORARY_DIRECTORY,
} from './files';

// A quality below 1 makes the picker re-encode HEIC, which the server cannot decode, as JPEG.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 2048,
  maxHeight: 2048,
  quality: 0.9,
};
const ANDROID_COPY_PREFIX = 'rn_image_picker_lib_temp_';

// The picker reports the original's type even where it has re-encoded the content.
const getContentType = ({ type }) =>
  type === 'image/png' || (type === 'image/gif' && Platform.OS === 'ios')
    ? type
    : 'image/jpeg';

// On Android the picker leaves a second copy of the original, with its metadata, in the cache.
const removePickerCopies = async () => {
  for (const fileName of await FileSystem.ls(Dirs.CacheDir)) {
    if (fileName.startsWith(ANDROID_COPY_PREFIX))
      await removePath(`${Dirs.CacheDir}/${fileName}`);
  }
};

const importAsset = async asset => {
  const { uri, width, height } = asset;
  if (width <= 0) {
    await removePath(uri);
    throw new ServiceError({
      code: 'imageUnreadable',
      message: `Picked file of type ${asset.type} cannot be decoded`,
    });
  }
  const type = getContentType(asset);
  const path = `${TEMPORARY_DIRECTORY}/${createFileName(type)}`;
  await ensureDirectory(TEMPORARY_DIRECTORY);
  await FileSystem.mv(uri, path);
  return { uri: `file://${path}`, type, width, height };
};

export const photoPicker = {
  pickPhoto: async () => {
    const { didCancel, errorCode, errorMessage, assets } =
      await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) return null;
    try {
      if (errorCode)
        throw new ServiceError({
          code:
            errorCode === 'permission' ? 'photoPermission' : 'imageUnreadable',
          message: `Photo picker failed: ${errorMessage ?? errorCode}`,
        });
      return await importAsset(assets[0]);
    } finally {
      await removePickerCopies();
    }
  },
};
