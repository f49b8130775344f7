import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../dialogs';

/**
 * Asks before leaving a screen that `hasChanges`. Returns `runSave(save)`, which ignores a call during
 * another save, and defers any attempt to leave until `save` has succeeded.
 */
export const useLeaveGuard = hasChanges => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeSave = useRef(null);

  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    if (activeSave.current) {
      activeSave.current.deferredAction = action;
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
    if (isConfirmed) navigation.dispatch(action);
  });

  return async save => {
    if (activeSave.current) return;
    activeSave.current = {};
    try {
      await save();
      const { deferredAction } = activeSave.current;
      if (deferredAction) navigation.dispatch(deferredAction);
    } finally {
      activeSave.current = null;
    }
  };
};
