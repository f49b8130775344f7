import { t } from 'i18next';
import { useEffect } from 'react';
import { SOCKET_EVENTS } from '../../../common/events';
import { closeDialog, confirmAction } from '../../components/dialogs';
import { showErrorToast } from '../../components/Toast';
import { CHAT_STATUS_EVENTS } from '../../services/chat';
import { getServices } from '../../services/runtime';
import { refreshAccount } from '../sign-in/store/sessionActions';
import { formatNotice } from './formatNotice';
import { acknowledgeWarning, useWarning } from './store/useWarning';

// Each ends a period in which the event that announces a warning could be lost.
const RESYNC_EVENTS = [
  CHAT_STATUS_EVENTS.connected,
  SOCKET_EVENTS.syncRequired,
];

/** Shows a warning on arrival and at every launch. It can be postponed, so guides stay usable offline. */
export const WarningEffects = () => {
  const warning = useWarning();

  useEffect(() => {
    const subscriptions = RESYNC_EVENTS.map(event =>
      getServices().chat.subscribe(event, refreshAccount),
    );
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, []);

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
