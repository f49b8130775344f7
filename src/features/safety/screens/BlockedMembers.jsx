import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { BlockedMemberRow } from '../components/BlockedMemberRow';
import { useBlockedMembers } from '../store/useBlockedMembers';

const renderRow = ({ item }) => (
  <BlockedMemberRow key={item.id} member={item} />
);

export const BlockedMembers = () => {
  const { t } = useTranslation();
  const resource = useBlockedMembers();
  return (
    <Screen
      header={
        <Header
          title={t('blockedMembers.title')}
          subtitle={t('blockedMembers.subtitle')}
        />
      }
    >
      <PagedList
        resource={resource}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            title={t('blockedMembers.emptyTitle')}
            message={t('blockedMembers.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
