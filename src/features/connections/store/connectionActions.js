import { t } from 'i18next';
import { confirmAction } from '../../../components/dialogs';
import { refreshResources } from '../../../services/resource';
import { getApi } from '../../../services/runtime';
import { buildConnectionPath, storeConnection } from './useConnection';
import { useConversations } from './useConversations';
import { useRequests } from './useRequests';

// A refusal usually means that the other member acted first, so the screen reloads in both cases.
const refreshAfter = request => request.finally(refreshResources);

const dropFromList = (useList, connectionId) =>
  useList.updateItems(items => items.filter(item => item.id !== connectionId));

/** Stores the list's copy first, so that the conversation opens at once, and offline. */
export const openConversation = (navigation, connection) => {
  storeConnection(connection);
  navigation.navigate('Conversation', { connectionId: connection.id });
};

/** Resolves to the connection, which is already accepted if the requests crossed. */
export const sendRequest = async ({ memberId, kind }) => {
  const { connection } = await refreshAfter(
    getApi().post('/v1/connections', { memberId, kind }),
  );
  return connection;
};

export const acceptRequest = async ({ id }) => {
  const { connection } = await refreshAfter(
    getApi().put(`${buildConnectionPath(id)}/acceptance`),
  );
  storeConnection(connection);
  dropFromList(useRequests, id);
  return connection;
};

/** Returns an action that asks, sends and drops the connection from `useList`. It resolves to true if she confirmed. */
const createRemoval =
  ({ actionName, useList, send }) =>
  async ({ id, member }) => {
    const name = member?.displayName;
    const isConfirmed = await confirmAction({
      title: t(`connections.${actionName}.title`, { name }),
      message: t(`connections.${actionName}.message`, { name }),
      confirmLabel: t(`connections.${actionName}.label`),
    });
    if (!isConfirmed) return false;
    await refreshAfter(send(buildConnectionPath(id)));
    dropFromList(useList, id);
    return true;
  };

export const confirmDecline = createRemoval({
  actionName: 'decline',
  useList: useRequests,
  send: path => getApi().put(`${path}/decline`),
});

export const confirmWithdrawal = createRemoval({
  actionName: 'withdraw',
  useList: useRequests,
  send: path => getApi().delete(`${path}/request`),
});

export const confirmRemoval = createRemoval({
  actionName: 'remove',
  useList: useConversations,
  send: path => getApi().delete(path),
});
