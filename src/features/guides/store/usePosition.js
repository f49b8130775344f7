import { t } from 'i18next';
import { create } from 'zustand';
import { confirmAction } from '../../../components/dialogs';
import { showErrorToast } from '../../../components/Toast';
import { getDevice } from '../../../services/runtime';
import { onAccountChange } from '../../../services/session';

// The position stays in memory. It is never stored or sent.
export const usePosition = create(() => ({
  position: null,
  isLocating: false,
}));

export const forgetPosition = () => usePosition.setState({ position: null });

onAccountChange(forgetPosition);

const explainDeniedPermission = async () => {
  const wantsSettings = await confirmAction({
    title: t('nearest.deniedTitle'),
    message: t('nearest.deniedMessage'),
    confirmLabel: t('common.openSettings'),
    cancelLabel: t('nearest.notNow'),
    isDestructive: false,
  });
  if (wantsSettings) await getDevice().links.openSettings();
};

/** Resolves to the position, or to null after it has explained the failure. */
export const requestPosition = async () => {
  usePosition.setState({ isLocating: true });
  try {
    const position = await getDevice().location.getPosition();
    usePosition.setState({ position, isLocating: false });
    return position;
  } catch (error) {
    usePosition.setState({ position: null, isLocating: false });
    if (error.code === 'locationDenied') await explainDeniedPermission();
    else showErrorToast({ code: 'locationUnavailable' });
    return null;
  }
};
