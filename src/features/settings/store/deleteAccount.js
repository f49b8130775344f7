import { eraseOutbox } from '../../../services/outbox';
import { getServices } from '../../../services/runtime';
import { ServiceError } from '../../../services/ServiceError';
import { getAccountId } from '../../../services/session';
import { useGuide } from '../../guides/store/useGuide';
import { endSession } from '../../sign-in/store/sessionActions';

/** Deletes the account on the server, then everything of hers on this phone. */
export const deleteAccount = async () => {
  const accountId = getAccountId();
  try {
    await getServices().accounts.deleteAccount();
  } catch (error) {
    if (getAccountId() === accountId) throw error;
    // A 401 follows both a deletion whose response was lost and a session that was revoked before it.
    await eraseOutbox(accountId);
    throw new ServiceError({
      code: 'deletionUnconfirmed',
      message: 'Session ended before the account deletion was confirmed',
    });
  }
  // The stored guides reveal where she travels.
  await useGuide.restoreAll();
  await Promise.all(
    Object.keys(useGuide.useEntries.getState()).map(cityId =>
      useGuide.remove(cityId),
    ),
  );
  await Promise.all([endSession(), eraseOutbox(accountId)]);
};
