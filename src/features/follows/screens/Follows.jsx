import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { SPACE } from '../../../constants/theme';
import { getAccountId } from '../../../services/session';
import { FollowRow } from '../components/FollowRow';
import { buildFollowListKey, useFollowList } from '../store/useFollowList';

const LIST_NAMES = ['followers', 'following'];

export const Follows = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { member, listName } = route.params;
  const resource = useFollowList(buildFollowListKey(member.id, listName));
  const isOwnList = member.id === getAccountId();

  return (
    <Screen header={<Header title={member.displayName} />}>
      <Segments
        options={LIST_NAMES.map(value => ({
          value,
          label: t(`follows.${value}`),
        }))}
        value={listName}
        onChange={value => navigation.setParams({ listName: value })}
        style={styles.segments}
      />
      <PagedList
        key={listName}
        resource={resource}
        renderItem={({ item }) => (
          <FollowRow
            entry={item}
            isRemovable={isOwnList && listName === 'followers'}
          />
        )}
        emptyState={
          <EmptyState
            icon="people"
            title={t(`follows.empty.${listName}.title`)}
            message={t(
              `follows.empty.${listName}.${isOwnList ? 'own' : 'other'}`,
              { name: member.displayName },
            )}
          >
            <Button
              label={t('follows.empty.action')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
});
