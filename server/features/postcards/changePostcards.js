import { MAX_POSTCARDS_PER_DAY } from '../../../common/schemas/postcards.js';
import { acquireLock } from '../../db/rows.js';
import { ApiError, InputError, NotFoundError } from '../../http/errors.js';
import { consumeDailyLimit } from '../../limits/dailyLimits.js';
import { withActiveAccount } from '../account/locks.js';
import { deleteImages } from '../media/images.js';
import { assertReferences } from './assertReferences.js';
import { cropPhoto } from './cropPhoto.js';
import { enqueueFanOut } from './jobs.js';
import {
  findOwnPostcard,
  findTombstone,
  insertPostcard,
  replaceWithTombstone,
  updatePostcard,
} from './queries.js';

// In each function, `postcard` is the request body plus `postcardId` and `userId`.

/** Serializes one author's changes with each other and with the deletion of her account. */
const runAuthorTransaction = (db, userId, callback) =>
  withActiveAccount(db, userId, async transaction => {
    await acquireLock(transaction, `postcards:${userId}`);
    await callback(transaction);
  });

export const publishPostcard = (context, postcard) =>
  runAuthorTransaction(context.db, postcard.userId, async transaction => {
    if (await findOwnPostcard(transaction, postcard)) return;
    if (await findTombstone(transaction, postcard))
      throw new ApiError(410, 'postcardDeleted', 'Postcard was deleted');
    const now = context.clock.now();
    const photo = await assertReferences(transaction, postcard, now);
    await consumeDailyLimit(transaction, {
      userId: postcard.userId,
      action: 'postcard',
      maxPerDay: MAX_POSTCARDS_PER_DAY,
      errorCode: 'postcardLimit',
      now,
    });
    if (!(await insertPostcard(transaction, { ...postcard, now })))
      throw new InputError({ id: { code: 'invalid' } });
    await cropPhoto(transaction, { mediaStore: context.mediaStore, photo });
    await enqueueFanOut(transaction, context, postcard.postcardId);
  });

export const editPostcard = ({ db, clock, mediaStore }, postcard) =>
  runAuthorTransaction(db, postcard.userId, async transaction => {
    const previous = await findOwnPostcard(transaction, postcard);
    if (!previous) throw new NotFoundError('Postcard');
    const photo = await assertReferences(transaction, postcard, clock.now());
    await updatePostcard(transaction, postcard);
    await cropPhoto(transaction, { mediaStore, photo });
    await deleteImages(transaction, {
      mediaStore,
      imageIds: [previous.photoId, previous.renderId].filter(
        imageId => ![postcard.photoId, postcard.renderId].includes(imageId),
      ),
    });
  });

export const deletePostcard = ({ db, mediaStore }, postcard) =>
  runAuthorTransaction(db, postcard.userId, async transaction => {
    if (await findTombstone(transaction, postcard)) return;
    const deleted = await replaceWithTombstone(transaction, postcard);
    if (!deleted) throw new NotFoundError('Postcard');
    await deleteImages(transaction, {
      mediaStore,
      imageIds: [deleted.photoId, deleted.renderId],
    });
  });
