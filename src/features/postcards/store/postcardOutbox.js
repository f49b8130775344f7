import uuid from 'react-native-uuid';
import {
  discardOutboxItem,
  enqueueOutboxItem,
  useOutboxItems,
} from '../../../services/outbox';
import { getApi } from '../../../services/runtime';
import { uploadQueuedImage } from '../../../services/uploadQueuedImage';
import { deletePostcard } from './postcardActions';
import { addCachedPostcard } from './usePostcards';

const QUEUE = 'postcard';

export const enqueuePostcard = ({ content, city, photo, render }) =>
  enqueueOutboxItem({
    kind: 'postcard',
    queue: QUEUE,
    payload: { content, city, photoId: uuid.v4(), renderId: uuid.v4() },
    photos: { photo, render },
    hasManualRetry: true,
  });

/** The server can hold a postcard whose response was lost, so a deletion follows the discard. */
export const discardPendingPostcard = async item => {
  await discardOutboxItem(item);
  await enqueueOutboxItem({
    kind: 'postcardDiscard',
    queue: QUEUE,
    payload: { postcardId: item.id },
  });
};

const sendPostcard = async ({
  id,
  payload: { content, photoId, renderId },
  photos,
}) => {
  await uploadQueuedImage(photos.photo, { kind: 'postcard', id: photoId });
  await uploadQueuedImage(photos.render, { kind: 'postcard', id: renderId });
  try {
    const { postcard } = await getApi().post('/v1/postcards', {
      ...content,
      id,
      photoId,
      renderId,
    });
    await addCachedPostcard(postcard);
  } catch (error) {
    if (error.code !== 'postcardDeleted') throw error;
  }
};

const sendDiscard = async ({ payload }) => {
  try {
    await deletePostcard(payload.postcardId);
  } catch (error) {
    if (error.code !== 'notFound') throw error;
  }
};

export const outboxSenders = {
  postcard: sendPostcard,
  postcardDiscard: sendDiscard,
};

/** Returns the outbox items of her unsent postcards, newest first, except those in `published`. */
export const usePendingPostcards = (published = []) =>
  useOutboxItems(QUEUE)
    .filter(item => item.kind === 'postcard')
    .filter(item => !published.some(postcard => postcard.id === item.id))
    .reverse();
