import { useTranslation } from 'react-i18next';
import {
  findBirthDateError,
  onboardingSchema,
} from '../../../../common/schemas/account';
import { Button } from '../../../components/Button';
import { showActionMenu } from '../../../components/dialogs';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { getDeviceDate } from '../../../i18n/formatDates';
import { getServices } from '../../../services/runtime';
import { confirmSignOut } from '../../sign-in/confirmSignOut';
import { setAccount } from '../../sign-in/store/sessionActions';
import { ProfileFields } from '../components/ProfileFields';
import { buildProfileValues, uploadProfilePhoto } from '../profileValues';

const formSchema = onboardingSchema.shape({
  birthDate: onboardingSchema.fields.birthDate.test(
    'age',
    (birthDate, { createError }) => {
      const message =
        birthDate && findBirthDateError(birthDate, getDeviceDate());
      return message ? createError({ message }) : true;
    },
  ),
});

const completeOnboarding = async values => {
  const account = await getServices().accounts.completeOnboarding(
    await uploadProfilePhoto(values),
  );
  await setAccount(account, { hasJustOnboarded: true });
};

export const Onboarding = ({ navigation }) => {
  const { t } = useTranslation();
  const form = useSubmitForm({
    schema: formSchema,
    defaultValues: {
      ...buildProfileValues(null),
      birthDate: null,
      isWoman: false,
    },
    guardsChanges: false,
    onSubmit: completeOnboarding,
  });

  const showAccountMenu = () =>
    showActionMenu({
      title: t('onboarding.account'),
      actions: [
        {
          label: t('signOut.action'),
          icon: 'log-out-outline',
          onPress: confirmSignOut,
        },
        {
          label: t('deleteAccount.action'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => navigation.navigate('DeleteAccount'),
        },
      ],
    });

  return (
    <FormScreen
      form={form}
      submitLabel={t('onboarding.submit')}
      header={
        <Header
          isRoot
          title={t('onboarding.title')}
          subtitle={t('onboarding.subtitle')}
        >
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.more')}
            onPress={showAccountMenu}
          />
        </Header>
      }
    >
      <CheckboxField
        control={form.control}
        name="isWoman"
        label={t('onboarding.isWoman')}
        description={t('onboarding.isWomanDescription')}
      />
      <ProfileFields control={form.control}>
        <DateField
          control={form.control}
          name="birthDate"
          label={t('onboarding.birthDate')}
          hint={t('onboarding.birthDateHint')}
          maximumDate={getDeviceDate()}
        />
      </ProfileFields>
      <Button
        variant="plain"
        icon="map-outline"
        label={t('onboarding.readGuides')}
        onPress={() => navigation.navigate('GuideLibrary')}
      />
    </FormScreen>
  );
};
