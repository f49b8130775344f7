import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import uuid from 'react-native-uuid';
import { ServiceError } from '../services/ServiceError';

export const TEMPORARY_DIRECTORY = `${Dirs.CacheDir}/photos`;
const PERSISTENT_DIRECTORY = `${Dirs.DocumentDir}/photos`;
const EXTENSIONS = { 'image/gif': 'gif', 'image/png': 'png' };

export const createFileName = type =>
  `${uuid.v4()}.${EXTENSIONS[type] ?? 'jpg'}`;

export const ensureDirectory = async path => {
  try {
    await FileSystem.mkdir(path);
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
};

export const removePath = async path => {
  if (await FileSystem.exists(path)) await FileSystem.unlink(path);
};

const isDataUri = uri => uri.startsWith('data:');

// iOS moves the app's container on an update, so no absolute path may be stored. Image views expand "~".
const buildPersistentUri = fileName =>
  Platform.OS === 'ios'
    ? `~/Documents/photos/${fileName}`
    : `file://${PERSISTENT_DIRECTORY}/${fileName}`;

const resolveUri = ({ uri }) =>
  uri.replace(/^~\/Documents/, `file://${Dirs.DocumentDir}`);

/** Writes the content of `photo`, a file or a data URI, to `directory`. Resolves to the file's URI. */
export const writePhoto = async (photo, { directory, fileName }) => {
  const path = `${directory}/${fileName}`;
  await ensureDirectory(directory);
  // iOS does not copy over an existing file.
  await removePath(path);
  if (isDataUri(photo.uri))
    await FileSystem.writeFile(path, photo.uri.split(',')[1], 'base64');
  else await FileSystem.cp(resolveUri(photo), path);
  return `file://${directory}/${encodeURIComponent(fileName)}`;
};

export const files = {
  persist: async photo => {
    const fileName = createFileName(photo.type);
    await writePhoto(photo, { directory: PERSISTENT_DIRECTORY, fileName });
    return { ...photo, uri: buildPersistentUri(fileName) };
  },
  remove: async photo => {
    if (!isDataUri(photo.uri)) await removePath(resolveUri(photo));
  },
  toFormPart: async photo => {
    const uri = resolveUri(photo);
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!isDataUri(uri) && !(await FileSystem.exists(uri)))
      throw new ServiceError({
        code: 'imageUnreadable',
        message: `Photo ${uri} does not exist`,
      });
    return { uri, type: photo.type, name: createFileName(photo.type) };
  },
};
