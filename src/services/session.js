import { create } from 'zustand';

export const useSession = create(() => ({
  isRestored: false,
  token: null,
  account: null,
  hasJustOnboarded: false,
  isDeletionPending: false,
}));

export const getAccountId = () => useSession.getState().account?.id ?? null;

export const useAccount = () => useSession(session => session.account);

/** Returns signedOut, suspended, onboarding or member. */
export const getSessionStage = ({ account }) => {
  if (!account) return 'signedOut';
  if (account.status === 'suspended') return 'suspended';
  return account.profile ? 'member' : 'onboarding';
};

export const useIsMember = () =>
  useSession(session => getSessionStage(session) === 'member');

/** Calls `listener` when the signed-in account ends or changes. Stores of account data reset in it. */
export const onAccountChange = listener =>
  useSession.subscribe((session, previousSession) => {
    if (session.account?.id !== previousSession.account?.id) listener();
  });
