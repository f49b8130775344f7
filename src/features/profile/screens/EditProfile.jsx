import { useTranslation } from 'react-i18next';
import { profileSchema } from '../../../../common/schemas/account';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { showToast } from '../../../components/Toast';
import { getServices } from '../../../services/runtime';
import { useAccount } from '../../../services/session';
import { ProfileFields } from '../../onboarding/components/ProfileFields';
import {
  buildProfileValues,
  uploadProfilePhoto,
} from '../../onboarding/profileValues';
import { setAccount } from '../../sign-in/store/sessionActions';

export const EditProfile = ({ navigation }) => {
  const { t } = useTranslation();
  const { profile } = useAccount();
  const form = useSubmitForm({
    schema: profileSchema,
    defaultValues: buildProfileValues(profile),
    onSubmit: async values => {
      const body = await uploadProfilePhoto(values);
      await setAccount(await getServices().accounts.updateProfile(body));
      showToast(t('profile.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      form={form}
      header={
        <Header
          title={t('profile.edit')}
          subtitle={t('profile.editSubtitle')}
        />
      }
    >
      <ProfileFields control={form.control} profile={profile} />
    </FormScreen>
  );
};
