import { createResource } from '../../../services/resource';
import { getApi } from '../../../services/runtime';

export const buildConnectionPath = connectionId =>
  `/v1/connections/${connectionId}`;

export const useConnection = createResource({
  name: 'connection',
  load: async connectionId =>
    (await getApi().get(buildConnectionPath(connectionId))).connection,
});

export const storeConnection = connection =>
  useConnection.update(connection.id, () => connection);
