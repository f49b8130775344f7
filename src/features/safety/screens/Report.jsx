import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import {
  MAX_REPORT_NOTE_LENGTH,
  QUOTED_MESSAGE_COUNT,
  REPORT_REASONS,
  reportFormSchema,
} from '../../../../common/schemas/reports';
import { CheckboxField } from '../../../components/form/CheckboxField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { getApi } from '../../../services/runtime';
import { REASON_ICONS } from '../reasonIcons';
import { evictMember } from '../store/evictMember';

/** `isBlocked` hides the offer to block a member who is blocked already. */
export const Report = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { member, connectionId, source, isBlocked } = route.params;
  const name = member.displayName;
  const [reportId] = useState(() => uuid.v4());

  const sendReport = async values => {
    await getApi().post('/v1/reports', {
      ...values,
      id: reportId,
      memberId: member.id,
      connectionId,
      source,
    });
    if (values.shouldBlock) {
      await evictMember(member.id);
      showToast(t('report.sentAndBlocked', { name }));
      navigation.popTo('Tabs');
    } else {
      showToast(t('report.sent'));
      navigation.goBack();
    }
  };

  const isSelfieRejection = source === 'selfie';
  const form = useSubmitForm({
    schema: reportFormSchema,
    defaultValues: { reason: null, note: '', shouldBlock: isSelfieRejection },
    onSubmit: sendReport,
  });

  return (
    <FormScreen
      form={form}
      submitLabel={t('report.submit')}
      header={
        <Header
          title={t('report.title', { name })}
          subtitle={t('report.subtitle')}
        />
      }
    >
      {source && (
        <Notice
          message={t(`report.sourceNotices.${source}`, {
            name,
            max: QUOTED_MESSAGE_COUNT,
          })}
        />
      )}
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('report.reason')}
        options={REPORT_REASONS.map(value => ({
          value,
          icon: REASON_ICONS[value],
          label: t(`reportReasons.${value}.name`),
          description: t(`reportReasons.${value}.description`),
        }))}
      />
      {!isSelfieRejection && !isBlocked && (
        <CheckboxField
          control={form.control}
          name="shouldBlock"
          label={t('report.alsoBlock')}
          description={t('report.alsoBlockDescription')}
        />
      )}
      <TextField
        control={form.control}
        name="note"
        label={t('report.note')}
        placeholder={t('report.notePlaceholder')}
        counterMax={MAX_REPORT_NOTE_LENGTH}
        multiline
      />
      <Text variant="caption" color="muted">
        {t('report.emergency')}
      </Text>
    </FormScreen>
  );
};
