import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { Header } from '../../../components/Header';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen, ScrollContent } from '../../../components/Screen';
import { showToast } from '../../../components/Toast';
import { useAction } from '../../../components/useAction';
import { useSession } from '../../../services/session';
import { deleteAccount } from '../store/deleteAccount';

const ERASED_ITEMS = [
  { key: 'profile', icon: 'person' },
  { key: 'travel', icon: 'airplane' },
  { key: 'chats', icon: 'chatbubbles' },
];

export const DeleteAccount = () => {
  const { t } = useTranslation();
  const isSuspended = useSession(
    session => session.account?.status === 'suspended',
  );
  const keptItems = [
    { key: 'reports', icon: 'flag', tone: 'notice' },
    {
      key: isSuspended ? 'barredAddress' : 'address',
      icon: 'finger-print',
      tone: 'notice',
    },
  ];

  const [confirmDeletion, isPending] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('deleteAccount.confirmTitle'),
      message: t('deleteAccount.confirmMessage'),
      confirmLabel: t('deleteAccount.confirm'),
      cancelLabel: t('deleteAccount.cancel'),
    });
    if (!isConfirmed) return;
    await deleteAccount();
    showToast(t('deleteAccount.done'));
  });

  const renderItem = ({ key, icon, tone }) => (
    <ListRow
      key={key}
      icon={icon}
      tone={tone}
      title={t(`deleteAccount.items.${key}.title`)}
      subtitle={t(`deleteAccount.items.${key}.detail`)}
    />
  );

  return (
    <Screen
      header={
        <Header
          title={t('deleteAccount.action')}
          subtitle={t('deleteAccount.subtitle')}
        />
      }
      offlineMessage={t('deleteAccount.offline')}
      footer={
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('deleteAccount.submit')}
          isLoading={isPending}
          requiresConnection
          onPress={confirmDeletion}
        />
      }
    >
      <ScrollContent>
        <RowGroup title={t('deleteAccount.erased')}>
          {ERASED_ITEMS.map(renderItem)}
        </RowGroup>
        <RowGroup title={t('deleteAccount.kept')}>
          {keptItems.map(renderItem)}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};
