import {
  discardOutboxItem,
  enqueueOutboxItem,
  listOutboxItems,
  useOutboxItems,
} from '../../../services/outbox';
import { getServices } from '../../../services/runtime';
import { ServiceError } from '../../../services/ServiceError';
import { uploadQueuedImage } from '../../../services/uploadQueuedImage';
import { isInTimeline, receiveMessage } from './useTimeline';

const getQueueName = connectionId => `chat/${connectionId}`;

// Keyed by outbox item, so that waiting for the socket does not upload its photo again.
const uploadedItems = new WeakSet();

export const useQueuedMessages = connectionId =>
  useOutboxItems(getQueueName(connectionId));

export const hasQueuedMessages = connectionId =>
  listOutboxItems(getQueueName(connectionId)).length > 0;

export const discardQueuedMessages = connectionId =>
  Promise.all(
    listOutboxItems(getQueueName(connectionId)).map(discardOutboxItem),
  );

/** Resolves once the message is stored on the phone. */
export const queueMessage = ({ connectionId, body, photo }) =>
  enqueueOutboxItem({
    kind: 'message',
    queue: getQueueName(connectionId),
    payload: { connectionId, body },
    photos: photo ? { image: photo } : {},
    hasManualRetry: true,
  });

/** Resolves to the image id, which is the message id, or to null for a text message. */
const uploadPhoto = async item => {
  if (!item.photos.image) return null;
  if (!uploadedItems.has(item))
    await uploadQueuedImage(item.photos.image, {
      kind: 'chat',
      id: item.id,
    });
  uploadedItems.add(item);
  return item.id;
};

// The outbox keeps an item as sending, and the items behind it in order, after a transient error.
const buildTransientError = message =>
  new ServiceError({ code: 'unavailable', message });

export const sendQueuedMessage = async item => {
  const imageId = await uploadPhoto(item);
  const message = await getServices()
    .chat.sendMessage({ ...item.payload, id: item.id, imageId })
    .catch(error => {
      throw error.code === 'rateLimited'
        ? buildTransientError(error.message)
        : error;
    });
  await receiveMessage(message);
  // Otherwise the bubble would disappear until the next successful catch-up.
  if (!isInTimeline(message))
    throw buildTransientError(
      `Message ${item.id} is stored, but its chat did not load`,
    );
};
