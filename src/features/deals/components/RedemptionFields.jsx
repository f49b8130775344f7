import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/form/TextField';

/** The code and link of a deal form. At least one is required. */
export const RedemptionFields = ({ form }) => {
  const { t } = useTranslation();
  const { control, trigger } = form;
  const { isSubmitted } = form.formState;
  const url = useWatch({ control, name: 'url' });

  // react-hook-form revalidates only the changed field, but the error of `code` depends on `url`.
  useEffect(() => {
    if (isSubmitted) trigger('code');
  }, [url, isSubmitted, trigger]);

  return (
    <>
      <TextField
        control={control}
        name="code"
        label={t('dealForm.code')}
        hint={t('dealForm.codeHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="url"
        label={t('dealForm.url')}
        placeholder={t('dealForm.urlPlaceholder')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
};
