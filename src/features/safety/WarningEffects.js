import { t } from 'i18next';
import { useEffect } from 'react';
import { closeDialog, confirmAction } from '../../components/dialogs';
import { showErrorToast } from '../../components/Toast';
import { RESYNC_EVENTS, subscribeToEvents } from '../../services/chatEvents';
import { refreshAccount } from '../sign-in/store/sessionActions';
import { formatNotice } from './formatNotice';
import { acknowledgeWarning, useWarning } from './store/useWarning';

/** Shows a warning on arrival and at every launch. It can be postponed, so guides stay usable offline. */
export const WarningEffects = () => {
  const warning = useWarning();

  useEffect(() => subscribeToEvents(RESYNC_EVENTS, refreshAccount), []);

  useEffect(() => {
    if (!warning) return undefined;
    let isOpen = true;
    const showWarning = async () => {
      const isAcknowledged = await confirmAction({
        title: t('warning.title'),
        message: t('warning.dialogMessage', { notice: formatNotice(warning) }),
        confirmLabel: t('warning.acknowledge'),
        cancelLabel: t('warning.postpone'),
        isDestructive: false,
      });
      isOpen = false;
      if (isAcknowledged) await acknowledgeWarning(warning.id);
    };
    showWarning().catch(showErrorToast);
    return () => {
      if (isOpen) closeDialog();
    };
  }, [warning]);

  return null;
};
