import { getServices } from '../../../services/runtime';
import { ServiceError } from '../../../services/ServiceError';
import { getAccountId } from '../../../services/session';
import {
  endSession,
  markDeletionPending,
} from '../../sign-in/store/sessionActions';

/** Deletes the account on the server, then everything of hers on this phone. */
export const deleteAccount = async () => {
  const accountId = getAccountId();
  // If the response is lost, a later 401 is the only sign of the deletion.
  await markDeletionPending();
  try {
    await getServices().accounts.deleteAccount();
  } catch (error) {
    if (getAccountId() === accountId) throw error;
    // The session may also have been revoked before the request.
    throw new ServiceError({
      code: 'deletionUnconfirmed',
      message: 'Session ended before the account deletion was confirmed',
    });
  }
  await endSession({ isAccountDeleted: true });
};
