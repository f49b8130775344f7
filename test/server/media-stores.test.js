import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { createFileMediaStore } from '../../dev/server/fileMediaStore.js';
import {
  deleteImages,
  storeImage,
} from '../../server/features/media/images.js';
import { postgresMediaStore } from '../../server/features/media/postgresMediaStore.js';
import { setUpServer } from './support/setUpServer.js';

const server = setUpServer();
const mediaDirectory = path.join(os.tmpdir(), `wrenway-media-${randomUUID()}`);

afterAll(() => rm(mediaDirectory, { recursive: true, force: true }));

describe.each([
  ['PostgreSQL', postgresMediaStore],
  ['file', createFileMediaStore(mediaDirectory)],
])('the %s media store', (_name, mediaStore) => {
  const files = [
    { size: 'full', content: Buffer.from([1, 0, 255]) },
    { size: 'small', content: Buffer.from([2]) },
  ];
  const storeSample = () =>
    storeImage(server.db, {
      mediaStore,
      image: { width: 1, height: 1, files },
      kind: 'cover',
      ownerId: null,
      now: new Date(),
    });

  test.each(files)(
    'returns the bytes of size $size',
    async ({ size, content }) => {
      expect(
        await mediaStore.read(server.db, {
          imageId: await storeSample(),
          size,
        }),
      ).toEqual(content);
    },
  );

  test('returns null for an unknown image', async () => {
    expect(
      await mediaStore.read(server.db, { imageId: randomUUID(), size: 'full' }),
    ).toBeNull();
  });

  test.each(files)('removes size $size with its image', async ({ size }) => {
    const imageId = await storeSample();
    await deleteImages(server.db, { mediaStore, imageIds: [imageId] });
    expect(await mediaStore.read(server.db, { imageId, size })).toBeNull();
  });

  test('keeps other images when one is removed', async () => {
    const imageId = await storeSample();
    await deleteImages(server.db, {
      mediaStore,
      imageIds: [await storeSample()],
    });
    expect(
      await mediaStore.read(server.db, { imageId, size: 'full' }),
    ).not.toBeNull();
  });
});
