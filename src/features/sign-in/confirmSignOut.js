import { t } from 'i18next';
import { confirmAction } from '../../components/dialogs';
import { signOut } from './store/sessionActions';

export const confirmSignOut = async () => {
  if (
    await confirmAction({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    })
  )
    await signOut();
};
