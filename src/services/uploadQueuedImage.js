import { getApi, getServices } from './runtime';
import { ServiceError } from './ServiceError';

/**
 * Uploads the photo of an outbox item. Offline, the error is transient and the item waits. If only the
 * upload fails, the error is permanent, so the item offers a retry and does not repeat forever.
 */
export const uploadQueuedImage = async (photo, { kind, id }) => {
  try {
    await getServices().media.uploadImage(photo, { kind, id });
  } catch (error) {
    if (error.code !== 'unreachable') throw error;
    await getApi().get('/health');
    throw new ServiceError({ code: 'uploadFailed', message: error.message });
  }
};
