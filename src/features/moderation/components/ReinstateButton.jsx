import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { refreshResources } from '../../../services/resource';
import { formatTargetName } from '../formatTarget';
import { reinstateMember } from '../store/useReports';

export const ReinstateButton = ({ target, isCompact }) => {
  const { t } = useTranslation();
  const name = formatTargetName(target);
  const [confirmReinstatement, isPending] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('moderation.reinstate.title', { name }),
      message: t(
        target.isDeleted
          ? 'moderation.reinstate.effectIfDeleted'
          : 'moderation.reinstate.effect',
      ),
      confirmLabel: t('moderation.reinstate.action'),
      isDestructive: false,
    });
    if (!isConfirmed) return;
    await reinstateMember(target.id);
    refreshResources();
    showToast(t('moderation.reinstate.done', { name }));
  });
  return (
    <Button
      variant="soft"
      isCompact={isCompact}
      label={t('moderation.reinstate.action')}
      aria-label={t('moderation.reinstate.label', { name })}
      isLoading={isPending}
      requiresConnection
      onPress={confirmReinstatement}
    />
  );
};
