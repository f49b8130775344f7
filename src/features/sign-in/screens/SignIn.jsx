import { useTranslation } from 'react-i18next';
import { signInCodeRequestSchema } from '../../../../common/schemas/account';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { PageIntro } from '../../../components/PageIntro';
import { getServices } from '../../../services/runtime';

export const SignIn = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema: signInCodeRequestSchema,
    defaultValues: { email: '' },
    guardsChanges: false,
    onSubmit: async ({ email }) => {
      await getServices().accounts.requestCode(email);
      navigation.navigate('SignInCode', { email });
    },
  });

  return (
    <FormScreen
      header={<Header />}
      form={form}
      submitLabel={t('signIn.sendCode')}
      offlineMessage={t('signIn.offline')}
    >
      <PageIntro
        icon="mail"
        title={t('signIn.title')}
        message={t('signIn.message')}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        hint={t('signIn.emailHint')}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
};
