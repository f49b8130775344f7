import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { get, useForm } from 'react-hook-form';
import { logUnexpectedError } from '../../services/ServiceError';
import { useLeaveGuard } from './useLeaveGuard';

/**
 * react-hook-form with a yup `schema`. Returns the form plus `submit` and `submitError`. The server's
 * field errors appear beside their fields. Leaving with unsaved changes asks first, unless
 * `guardsChanges` is false.
 */
export const useSubmitForm = ({
  schema,
  defaultValues,
  onSubmit,
  guardsChanges = true,
}) => {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const [requestError, setRequestError] = useState(null);
  const { errors, isDirty } = form.formState;
  const runSave = useLeaveGuard(guardsChanges && isDirty);

  const saveValues = async values => {
    setRequestError(null);
    try {
      await runSave(async () => {
        await onSubmit(values);
        form.reset(form.getValues());
      });
    } catch (error) {
      logUnexpectedError(error);
      const fieldErrors = Object.entries(error.details?.fields ?? {}).filter(
        ([path]) => get(form.getValues(), path) !== undefined,
      );
      for (const [path, message] of fieldErrors)
        form.setError(path, { message });
      if (fieldErrors.length === 0) setRequestError(error);
    }
  };

  const hasFieldErrors = Object.keys(errors).length > 0;
  return {
    ...form,
    submit: form.handleSubmit(saveValues),
    submitError: hasFieldErrors ? { code: 'invalidFields' } : requestError,
  };
};
