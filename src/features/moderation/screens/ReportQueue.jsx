import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { SPACE } from '../../../constants/theme';
import { HistoryRow } from '../components/ActionRow';
import { ReportCard } from '../components/ReportCard';
import { SuspensionRow } from '../components/SuspensionRow';
import { useModerationList } from '../store/useReports';

const ROW_RENDERERS = {
  reports: ({ item }) => <ReportCard report={item} />,
  suspensions: ({ item }) => <SuspensionRow suspension={item} />,
  'moderation-actions': ({ item }) => <HistoryRow entry={item} />,
};

export const ReportQueue = () => {
  const { t } = useTranslation();
  const [listName, setListName] = useState('reports');
  const resource = useModerationList(listName);
  return (
    <Screen
      header={
        <Header
          title={t('moderation.title')}
          subtitle={t(`moderation.lists.${listName}.subtitle`)}
        />
      }
      offlineMessage={t('moderation.offline')}
    >
      <Segments
        options={Object.keys(ROW_RENDERERS).map(value => ({
          value,
          label: t(`moderation.lists.${value}.name`),
        }))}
        value={listName}
        onChange={setListName}
        style={styles.segments}
      />
      <PagedList
        key={listName}
        resource={resource}
        renderItem={ROW_RENDERERS[listName]}
        emptyState={
          <EmptyState
            icon="shield-checkmark"
            tone="success"
            title={t(`moderation.lists.${listName}.emptyTitle`)}
            message={t(`moderation.lists.${listName}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
});
