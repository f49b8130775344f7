import { createAccounts } from './accounts';
import { createApiClient } from './apiClient';
import { createChat } from './chat';
import { createMedia } from './media';

/** `push` is an optional PushGateway; see src/features/push/usePushGateway.js. */
export const createServices = ({ baseUrl, device, push, httpAdapter }) => {
  const api = createApiClient({ baseUrl, adapter: httpAdapter });
  return {
    api,
    accounts: createAccounts(api),
    media: createMedia(api, device.files),
    chat: createChat({ baseUrl }),
    push,
  };
};
