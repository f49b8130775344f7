import { DAY_MS } from '../../../common/dates.js';
import { deleteImages } from './images.js';
import { listUnusedImageIds } from './queries.js';

/** Deletes uploads that nothing references a day later, such as the photo of an abandoned form. */
export const deleteUnusedImages = (_data, { db, clock, mediaStore }) =>
  db.runTransaction(async transaction => {
    const imageIds = await listUnusedImageIds(transaction, {
      uploadedBefore: new Date(clock.now().getTime() - DAY_MS),
    });
    await deleteImages(transaction, { mediaStore, imageIds });
  });

export const jobs = [
  { name: 'delete-unused-images', cron: '20 3 * * *', run: deleteUnusedImages },
];
