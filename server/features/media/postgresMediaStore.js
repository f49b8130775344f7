import { queryRow } from '../../db/rows.js';

/** The media store interface. `db` is the caller's transaction, if it has one. */
export const postgresMediaStore = {
  write: async (db, { imageId, size, content }) => {
    await db.query(
      'INSERT INTO media_files (media_id, size, content) VALUES ($1, $2, $3)',
      [imageId, size, content],
    );
  },
  read: async (db, { imageId, size }) => {
    const file = await queryRow(
      db,
      'SELECT content FROM media_files WHERE media_id = $1 AND size = $2',
      [imageId, size],
    );
    return file?.content ?? null;
  },
  remove: async (db, { imageIds }) => {
    await db.query('DELETE FROM media_files WHERE media_id = ANY($1)', [
      imageIds,
    ]);
  },
};
