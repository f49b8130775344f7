import { DAY_MS } from '../../../common/dates.js';
import { deleteImagesInBatches } from './images.js';
import { listUnusedImageIds } from './queries.js';

/** Deletes uploads that nothing references a day later, such as the photo of an abandoned form. */
export const deleteUnusedImages = (_data, context) => {
  const uploadedBefore = new Date(context.clock.now().getTime() - DAY_MS);
  return deleteImagesInBatches(context, (transaction, limit) =>
    listUnusedImageIds(transaction, { uploadedBefore, limit }),
  );
};

export const jobs = [
  { name: 'delete-unused-images', cron: '20 3 * * *', run: deleteUnusedImages },
];
