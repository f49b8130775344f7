import { randomUUID } from 'node:crypto';

const DELETION_BATCH_SIZE = 500;

/** Stores `image`, a result of `encodeImage`, unless `imageId` exists. Returns `imageId`. */
export const storeImage = async (
  transaction,
  { mediaStore, image, kind, ownerId, now, imageId = randomUUID() },
) => {
  const { rowCount } = await transaction.query(
    `INSERT INTO media (id, owner_id, kind, width, height, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [imageId, ownerId, kind, image.width, image.height, now],
  );
  if (rowCount === 1) {
    for (const file of image.files)
      await mediaStore.write(transaction, { imageId, ...file });
  }
  return imageId;
};

export const deleteImages = async (transaction, { mediaStore, imageIds }) => {
  await transaction.query('DELETE FROM media WHERE id = ANY($1)', [imageIds]);
  await mediaStore.remove(transaction, { imageIds });
};

/** Deletes the images that `listImageIds(transaction, limit)` returns, one transaction per batch. */
export const deleteImagesInBatches = async (
  { db, mediaStore },
  listImageIds,
) => {
  const deleteBatch = async transaction => {
    const imageIds = await listImageIds(transaction, DELETION_BATCH_SIZE);
    await deleteImages(transaction, { mediaStore, imageIds });
    return imageIds.length;
  };
  let deletedCount;
  do {
    deletedCount = await db.runTransaction(deleteBatch);
  } while (deletedCount === DELETION_BATCH_SIZE);
};
