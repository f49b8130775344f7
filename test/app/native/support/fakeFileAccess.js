// Replaces react-native-file-access. Where the platforms differ, it has the stricter behavior.

export const Dirs = {
  CacheDir: '/container/Caches',
  DocumentDir: '/container/Documents',
};

/** Maps each file's path to its content. */
export const storedFiles = new Map();
const directories = new Set();

export const resetFileSystem = () => {
  storedFiles.clear();
  directories.clear();
};

const toPath = location =>
  location.startsWith('file://')
    ? decodeURIComponent(location.slice('file://'.length))
    : location;

const listPaths = directory =>
  [...storedFiles.keys()].filter(path => path.startsWith(`${directory}/`));

export const readFile = location => {
  if (!storedFiles.has(toPath(location)))
    throw new Error(`File ${location} does not exist`);
  return storedFiles.get(toPath(location));
};

const createFile = (path, content) => {
  if (storedFiles.has(path)) throw new Error(`File ${path} already exists`);
  if (!directories.has(path.slice(0, path.lastIndexOf('/'))))
    throw new Error(`Directory of ${path} does not exist`);
  storedFiles.set(path, content);
};

export const FileSystem = {
  cp: async (source, target) => createFile(target, readFile(source)),
  exists: async location =>
    storedFiles.has(toPath(location)) || directories.has(location),
  ls: async directory =>
    listPaths(directory).map(path => path.slice(directory.length + 1)),
  mkdir: async path => {
    if (directories.has(path))
      throw Object.assign(new Error(`${path} exists`), { code: 'EEXIST' });
    directories.add(path);
  },
  mv: async (source, target) => {
    createFile(target, readFile(source));
    storedFiles.delete(toPath(source));
  },
  unlink: async location => {
    if (!storedFiles.delete(toPath(location)) && !directories.delete(location))
      throw new Error(`Path ${location} does not exist`);
    listPaths(location).forEach(path => storedFiles.delete(path));
  },
  writeFile: async (path, data, encoding) =>
    createFile(path, Buffer.from(data, encoding).toString()),
};
