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

const SESSION_KEY = 'session';
const REVOCATION_PREFIX = 'revocation/';

const activateSession = ({ token, account }) => {
  getApi().setToken(token);
  useSession.setState({
    isRestored: true,
    token,
    account,
    hasJustOnboarded: false,
  });
};

// If the write fails, the session still works until the app closes.
const storeSession = () => {
  const { token, account } = useSession.getState();
  return writeRecord(SESSION_KEY, { token, account }).catch(() => {});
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
  useSession.setState({ account, hasJustOnboarded });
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

/** Ends the session on this phone and erases its caches. The outbox stays for her next sign-in. */
export const endSession = async () => {
  const { account } = useSession.getState();
  if (!account) return;
  activateSession({ token: null, account: null });
  await removeRecords([
    SESSION_KEY,
    ...(await listKeys(buildCachePrefix(account.id))),
  ]);
  await getDevice().imageCache.clear();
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
