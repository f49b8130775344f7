import { eraseOutbox } from '../../../services/outbox';
import { getServices } from '../../../services/runtime';
import { ServiceError } from '../../../services/ServiceError';
import { getAccountId } from '../../../services/session';
import { useGuide } from '../../guides/store/useGuide';
import { endSession } from '../../sign-in/store/sessionActions';

// The stored guides reveal where she travels.
const eraseStoredGuides = async () => {
  await useGuide.restoreAll();
  const cityIds = Object.keys(useGuide.useEntries.getState());
  await Promise.all(cityIds.map(cityId => useGuide.remove(cityId)));
};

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
  try {
    await eraseStoredGuides();
  } finally {
    await Promise.all([endSession(), eraseOutbox(accountId)]);
  }
};
