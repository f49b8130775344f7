import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** A media store that keeps images under `directory`. `write` returns the file's URL. */
export const createFileMediaStore = directory => {
  const buildFilePath = ({ imageId, size }) =>
    path.join(directory, imageId, `${size}.webp`);
  return {
    write: async (_db, file) => {
      const filePath = buildFilePath(file);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, file.content);
      return pathToFileURL(filePath).href;
    },
    read: async (_db, file) => {
      try {
        return await readFile(buildFilePath(file));
      } catch (error) {
        if (error.code === 'ENOENT') return null;
        throw error;
      }
    },
    remove: async (_db, { imageIds }) => {
      await Promise.all(
        imageIds.map(imageId =>
          rm(path.join(directory, imageId), { recursive: true, force: true }),
        ),
      );
    },
  };
};
