import { useTranslation } from 'react-i18next';
import {
  PROPERTY_TYPES,
  stayInterestSchema,
} from '../../../../common/schemas/stays';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Column } from '../../../components/Layout';
import { ErrorNotice, OfflineBanner } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../services/session';
import { CityField } from '../../cities/components/CityField';
import { usePushPermission } from '../../push/usePushGateway';
import { PROPERTY_ICONS } from '../propertyIcons';
import { registerInterest } from '../store/useStayInterests';

const useContactOptions = () => {
  const { t } = useTranslation();
  const account = useAccount();
  const canPush = usePushPermission(state => state.permission === 'granted');
  return [
    {
      value: 'email',
      icon: 'mail-outline',
      label: t('stayForm.email'),
      description: account?.email,
    },
    {
      value: 'push',
      icon: 'notifications-outline',
      label: t('stayForm.push'),
      description: t(canPush ? 'stayForm.pushHint' : 'stayForm.pushOffHint'),
    },
  ];
};

/** The city field starts at `city`, or at her home city without one. */
export const InterestForm = ({ city, onRegistered }) => {
  const { t } = useTranslation();
  const account = useAccount();
  const contactOptions = useContactOptions();
  const initialCity = city ?? account?.profile.homeCity;
  const form = useSubmitForm({
    schema: stayInterestSchema,
    defaultValues: {
      cityId: initialCity?.id,
      propertyType: null,
      contactPreference: null,
    },
    onSubmit: async values => onRegistered(await registerInterest(values)),
  });

  return (
    <Column gap="gutter">
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {t('stayForm.title')}
        </Text>
        <Text color="muted">{t('stayForm.message')}</Text>
      </Column>
      <CityField
        control={form.control}
        name="cityId"
        label={t('stayForm.city')}
        knownCity={initialCity}
      />
      <ChoiceField
        control={form.control}
        name="propertyType"
        label={t('stayForm.propertyType')}
        isCompact
        options={PROPERTY_TYPES.map(value => ({
          value,
          icon: PROPERTY_ICONS[value],
          label: t(`stays.propertyTypes.${value}`),
        }))}
      />
      <ChoiceField
        control={form.control}
        name="contactPreference"
        label={t('stayForm.contactPreference')}
        hint={t('stayForm.contactHint')}
        options={contactOptions}
      />
      <OfflineBanner message={t('stayForm.offline')} />
      <ErrorNotice error={form.submitError} />
      <Button
        label={t('stayForm.submit')}
        isLoading={form.formState.isSubmitting}
        requiresConnection
        onPress={form.submit}
      />
    </Column>
  );
};
