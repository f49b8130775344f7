import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  dealSchema,
  MAX_DEAL_TITLE_LENGTH,
  MAX_DISCOUNT_LENGTH,
  MAX_VALID_UNTIL,
} from '../../../../common/schemas/deals';
import { DateField } from '../../../components/form/DateField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { ToggleRow } from '../../../components/ListRow';
import { showToast } from '../../../components/Toast';
import { CityField } from '../../cities/components/CityField';
import { RedemptionFields } from '../components/RedemptionFields';
import { saveDeal } from '../store/useEditorDeals';

const buildDealValues = (deal = {}) => ({
  cityId: deal.cityId ?? null,
  title: deal.title ?? '',
  provider: deal.provider ?? '',
  discountText: deal.discountText ?? '',
  code: deal.code ?? '',
  url: deal.url ?? '',
  validUntil: deal.validUntil ?? null,
  active: deal.active ?? true,
});

export const DealForm = ({ navigation, route }) => {
  const { t } = useTranslation();
  const deal = route.params?.deal;
  const [dealId] = useState(() => deal?.id ?? uuid.v4());
  const form = useSubmitForm({
    schema: dealSchema,
    defaultValues: buildDealValues(deal),
    onSubmit: async values => {
      await saveDeal(dealId, values);
      showToast(t('dealForm.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const { control } = form;
  const { field: activeField } = useController({ control, name: 'active' });

  return (
    <FormScreen
      form={form}
      submitLabel={t('dealForm.submit')}
      header={<Header title={t(deal ? 'dealForm.edit' : 'dealForm.new')} />}
    >
      <CityField
        control={control}
        name="cityId"
        label={t('dealForm.city')}
        knownCity={deal?.city}
      />
      <TextField
        control={control}
        name="title"
        label={t('dealForm.title')}
        placeholder={t('dealForm.titlePlaceholder')}
        counterMax={MAX_DEAL_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="provider"
        label={t('dealForm.provider')}
        placeholder={t('dealForm.providerPlaceholder')}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="discountText"
        label={t('dealForm.discount')}
        placeholder={t('dealForm.discountPlaceholder')}
        counterMax={MAX_DISCOUNT_LENGTH}
      />
      <RedemptionFields form={form} />
      <DateField
        control={control}
        name="validUntil"
        label={t('dealForm.validUntil')}
        hint={t('dealForm.validUntilHint')}
        maximumDate={MAX_VALID_UNTIL}
      />
      <ToggleRow
        icon="eye"
        title={t('dealForm.active')}
        subtitle={t('dealForm.activeHint')}
        value={activeField.value}
        onChange={activeField.onChange}
      />
    </FormScreen>
  );
};
