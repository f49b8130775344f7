import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { Screen, ScrollContent } from '../Screen';

/** A scrolling form with its submit button above the keyboard. `form` comes from `useSubmitForm`. */
export const FormScreen = ({
  header,
  form,
  submitLabel,
  requiresConnection = true,
  offlineMessage,
  children,
}) => {
  const { t } = useTranslation();
  return (
    <Screen
      header={header}
      offlineMessage={offlineMessage ?? t('common.offlineForm')}
      footer={
        <>
          <ErrorNotice error={form.submitError} />
          <Button
            label={submitLabel ?? t('common.save')}
            isLoading={form.formState.isSubmitting}
            requiresConnection={requiresConnection}
            onPress={form.submit}
          />
        </>
      }
    >
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
};
