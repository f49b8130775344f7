import { useShallow } from 'zustand/react/shallow';
import { getApi } from '../../../services/runtime';
import { useSession } from '../../../services/session';
import { setAccount } from '../../sign-in/store/sessionActions';

/** Her oldest unacknowledged warning, if any. */
export const useWarning = () =>
  useSession(useShallow(session => session.account?.warning));

export const acknowledgeWarning = async warningId => {
  const { account } = await getApi().put(
    `/v1/me/warnings/${warningId}/acknowledgment`,
  );
  await setAccount(account);
};
