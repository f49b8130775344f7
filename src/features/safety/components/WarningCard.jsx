import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { useAction } from '../../../components/useAction';
import { acknowledgeWarning, useWarning } from '../store/useWarning';
import { NoticeCard } from './NoticeCard';

export const WarningCard = () => {
  const { t } = useTranslation();
  const warning = useWarning();
  const [sendAcknowledgment, isPending] = useAction(() =>
    acknowledgeWarning(warning.id),
  );
  if (!warning) return null;
  return (
    <NoticeCard title={t('warning.title')} notice={warning}>
      <Button
        isCompact
        label={t('warning.acknowledge')}
        isLoading={isPending}
        requiresConnection
        onPress={sendAcknowledgment}
      />
    </NoticeCard>
  );
};
