import { eraseOutbox } from '../../../services/outbox';
import { getApi, getDevice, getServices } from '../../../services/runtime';
import { getAccountId, useSession } from '../../../services/session';
import {
  buildCachePrefix,
  listKeys,
  readRecord,
  removeRecords,
  writeRecord,
} from '../../../services/storage';
import { useGuide } from '../../guides/store/useGuide';

const SESSION_KEY = 'session';
const REVOCATION_PREFIX = 'revocation/';

const activateSession = ({ token, account, isDeletionPending = false }) => {
  getApi().setToken(token);
  useSession.setState({
    isRestored: true,
    token,
    account,
    hasJustOnboarded: false,
    isDeletionPending,
  });
};

// If the write fails, the session still works until the app closes.
const storeSession = () => {
  const { token, account, isDeletionPending } = useSession.getState();
  return writeRecord(SESSION_KEY, { token, account, isDeletionPending }).catch(
    () => {},
  );
};

export const restoreSession = async () => {
  const record = await readRecord(SESSION_KEY);
  activateSession(record?.data ?? { token: null, account: null });
};

// Orders account updates, so that a slow reload cannot overwrite the result of a later save.
let lastSequence = 0;
let appliedSequence = 0;

const applyAccount = async (
  account,
  { sequence, hasJustOnboarded = false },
) => {
  if (getAccountId() !== account.id || sequence < appliedSequence) return;
  appliedSequence = sequence;
  useSession.setState({ account, hasJustOnboarded, isDeletionPending: false });
  await storeSession();
};

/** Stores the `account` that a write returned. `hasJustOnboarded` makes the quiz the first screen. */
export const setAccount = (account, { hasJustOnboarded } = {}) =>
  applyAccount(account, { sequence: ++lastSequence, hasJustOnboarded });

/** Keeps the stored account if the server cannot be reached. */
export const refreshAccount = async () => {
  if (!useSession.getState().token) return;
  const sequence = ++lastSequence;
  const account = await getServices()
    .accounts.getAccount()
    .catch(() => null);
  if (account) await applyAccount(account, { sequence });
};

export const signIn = async credentials => {
  activateSession(await getServices().accounts.signIn(credentials));
  await storeSession();
};

/** Makes `endSession` treat the account as deleted, until the server returns the account again. */
export const markDeletionPending = () => {
  appliedSequence = ++lastSequence;
  useSession.setState({ isDeletionPending: true });
  return storeSession();
};

/**
 * Ends the session on this phone and erases its caches. The outbox and the guides, which reveal where
 * she travels, stay unless `isAccountDeleted`.
 */
export const endSession = async ({
  isAccountDeleted = useSession.getState().isDeletionPending,
} = {}) => {
  const { account } = useSession.getState();
  if (!account) return;
  activateSession({ token: null, account: null });
  // The steps are independent, so that one failure cannot leave the rest of her data stored.
  await Promise.allSettled([
    removeRecords([SESSION_KEY]),
    listKeys(buildCachePrefix(account.id)).then(removeRecords),
    getDevice().imageCache.clear(),
    isAccountDeleted && eraseOutbox(account.id),
    isAccountDeleted && useGuide.removeAll(),
  ]);
};

/** Revokes the tokens of earlier sign-outs. A token that cannot be revoked yet stays stored. */
export const revokePendingTokens = async () => {
  for (const key of await listKeys(REVOCATION_PREFIX)) {
    try {
      await getServices().accounts.signOut(key.slice(REVOCATION_PREFIX.length));
    } catch (error) {
      if (error.code !== 'unauthorized') return;
    }
    await removeRecords([key]);
  }
};

/** Works offline: the token is revoked at the next connection. */
export const signOut = async () => {
  const { token, account } = useSession.getState();
  if (!account) return;
  // The steps are independent, so that one failure cannot leave the token valid or her data stored.
  await Promise.allSettled([
    writeRecord(REVOCATION_PREFIX + token, true),
    endSession(),
    eraseOutbox(account.id),
  ]);
  await revokePendingTokens();
};
