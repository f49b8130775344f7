import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { logUnexpectedError } from '../../services/ServiceError';
import { confirmAction } from '../dialogs';

const useDiscardGuard = (isEnabled, isSaving) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(isEnabled, async ({ data }) => {
    const canLeave =
      isSaving.current ||
      (await confirmAction({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
};

/**
 * react-hook-form with a yup `schema`. Returns the form plus `submit` and `submitError`. The server's
 * field errors appear beside their fields. Leaving with unsaved changes asks first, unless
 * `guardsChanges` is false or `onSubmit` itself navigates.
 */
export const useSubmitForm = ({
  schema,
  defaultValues,
  onSubmit,
  guardsChanges = true,
}) => {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const [requestError, setRequestError] = useState(null);
  const isSaving = useRef(false);
  const { errors, isDirty } = form.formState;
  useDiscardGuard(guardsChanges && isDirty, isSaving);

  const saveValues = async values => {
    if (isSaving.current) return;
    isSaving.current = true;
    setRequestError(null);
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      logUnexpectedError(error);
      const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
        ([path]) => get(form.getValues(), path) !== undefined,
      );
      for (const [path, message] of fieldErrors)
        form.setError(path, { message });
      if (fieldErrors.length === 0) setRequestError(error);
    } finally {
      isSaving.current = false;
    }
  };

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    ...form,
    submit: form.handleSubmit(saveValues),
    submitError: hasFieldErrors ? { code: 'invalidFields' } : requestError,
  };
};
