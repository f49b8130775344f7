import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  MAX_EDITOR_MESSAGE_LENGTH,
  noticeSchema,
  REPORT_REASONS,
} from '../../../../common/schemas/reports';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSubmitForm } from '../../../components/form/useSubmitForm';
import { Header } from '../../../components/Header';
import { Text } from '../../../components/Text';
import { showToast } from '../../../components/Toast';
import { NoticeCard } from '../../safety/components/NoticeCard';
import { formatTargetName } from '../formatTarget';
import { decideReport } from '../store/useReports';

/** The form of a warning or a suspension. */
export const ReportDecision = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { reportId, action, reason, target } = route.params;
  const name = formatTargetName(target);

  const form = useSubmitForm({
    schema: noticeSchema,
    defaultValues: { reason, message: '' },
    onSubmit: async values => {
      await decideReport(reportId, { ...values, action });
      showToast(t(`moderation.${action}.done`, { name }));
      navigation.popTo('ReportQueue');
    },
  });
  const notice = useWatch({ control: form.control });

  return (
    <FormScreen
      form={form}
      submitLabel={t(`moderation.${action}.submit`)}
      header={<Header title={t(`moderation.${action}.title`, { name })} />}
    >
      <Text variant="lead" color="muted">
        {t(
          target.isDeleted
            ? 'moderation.suspend.effectIfDeleted'
            : `moderation.${action}.effect`,
        )}
      </Text>
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('moderation.notice.reason')}
        isCompact
        options={REPORT_REASONS.map(value => ({
          value,
          label: t(`reportReasons.${value}.name`),
        }))}
      />
      {!target.isDeleted && (
        <>
          <TextField
            control={form.control}
            name="message"
            label={t('moderation.notice.message')}
            hint={t('moderation.notice.messageHint')}
            counterMax={MAX_EDITOR_MESSAGE_LENGTH}
            multiline
          />
          <NoticeCard
            title={t('moderation.notice.preview')}
            notice={{ ...notice, createdAt: Date.now() }}
          />
        </>
      )}
    </FormScreen>
  );
};
