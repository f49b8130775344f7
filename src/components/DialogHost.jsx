import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsOnline } from '../services/connectivity';
import { Button } from './Button';
import { closeDialog, useDialog } from './dialogs';
import { Column } from './Layout';
import { ListRow } from './ListRow';
import { SheetPanel } from './Sheet';
import { Text } from './Text';
import { useHardwareBack } from './useHardwareBack';

const dismissDialog = () => closeDialog();

const ActionMenu = ({ title, actions }) => {
  const isOnline = useIsOnline();
  return (
    <SheetPanel title={title} onClose={dismissDialog}>
      <Column>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            icon={action.icon}
            tone={action.isDestructive ? 'error' : 'primary'}
            disabled={action.requiresConnection && !isOnline}
            trailing={null}
            onPress={() => closeDialog(action)}
          />
        ))}
      </Column>
    </SheetPanel>
  );
};

const Confirmation = ({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
}) => {
  const { t } = useTranslation();
  return (
    <SheetPanel
      title={title}
      onClose={dismissDialog}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="plain"
            onPress={dismissDialog}
          />
        </>
      }
    >
      <Text variant="lead" color="muted">
        {message}
      </Text>
    </SheetPanel>
  );
};

/** Dialogs are an overlay and not a Modal, because iOS cannot present a Modal while another is closing. */
export const DialogHost = ({ children }) => {
  const dialog = useDialog(state => state.dialog);

  useHardwareBack(dialog !== null, dismissDialog);
  useEffect(() => {
    if (dialog) Keyboard.dismiss();
  }, [dialog]);

  return (
    <>
      <Column
        fill
        collapsable={false}
        accessibilityElementsHidden={dialog !== null}
        importantForAccessibility={dialog ? 'no-hide-descendants' : 'auto'}
      >
        {children}
      </Column>
      {dialog && (
        <View
          role="dialog"
          aria-modal
          aria-label={dialog.title}
          style={StyleSheet.absoluteFill}
        >
          {dialog.actions ? (
            <ActionMenu {...dialog} />
          ) : (
            <Confirmation {...dialog} />
          )}
        </View>
      )}
    </>
  );
};
