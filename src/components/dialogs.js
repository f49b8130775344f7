import { create } from 'zustand';
import { onAccountChange } from '../services/session';

export const useDialog = create(() => ({ dialog: null }));

export const closeDialog = result => {
  const { dialog } = useDialog.getState();
  useDialog.setState({ dialog: null });
  dialog?.resolve(result);
};

onAccountChange(() => closeDialog());

const openDialog = content => {
  closeDialog();
  return new Promise(resolve =>
    useDialog.setState({ dialog: { ...content, resolve } }),
  );
};

/** Resolves to true if she confirms. */
export const confirmAction = async ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
}) =>
  Boolean(
    await openDialog({
      title,
      message,
      confirmLabel,
      cancelLabel,
      isDestructive,
    }),
  );

/** Shows `actions`, each `{ label, icon, isDestructive?, requiresConnection?, onPress }`, and runs the chosen one. */
export const showActionMenu = async ({ title, actions }) => {
  const chosenAction = await openDialog({ title, actions });
  await chosenAction?.onPress();
};
