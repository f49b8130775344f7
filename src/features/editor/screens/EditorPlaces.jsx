import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { showActionMenu } from '../../../components/dialogs';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { Segments } from '../../../components/Segments';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { CuratedRow } from '../components/CuratedRow';
import { DraftActions } from '../components/DraftActions';
import { NoPlaces } from '../components/NoPlaces';
import { withEditorPlaces } from '../components/withEditorCity';
import { buildPlaceItems } from '../placeValues';
import { useEditorPlaces } from '../store/useEditorPlaces';

const STATUSES = ['draft', 'published', 'removed'];

const filterByStatus = (places, status) =>
  places.filter(place => place.status === status);

const findDefaultStatus = places =>
  ['draft', 'published'].find(status =>
    places.some(place => place.status === status),
  ) ?? 'draft';

export const EditorPlaces = withEditorPlaces(
  ({ city, places, route, navigation }) => {
    const { t } = useTranslation();
    const cityId = city.id;
    const status = route.params.status ?? findDefaultStatus(places);
    const [query, setQuery] = useState('');
    const [isReorderEnabled, setIsReorderEnabled] = useState(false);
    const shownPlaces = useMemo(
      () => filterByStatus(places, status),
      [places, status],
    );
    const canReorder =
      status === 'published' && shownPlaces.length > 1 && query === '';
    const isReordering = canReorder && isReorderEnabled;
    const items = useMemo(
      () => buildPlaceItems(shownPlaces, query),
      [shownPlaces, query],
    );

    const showAddMenu = () =>
      showActionMenu({
        title: t('editor.places.add'),
        actions: [
          {
            label: t('editor.places.choose'),
            icon: 'albums-outline',
            onPress: () => navigation.navigate('EditorCandidates', { cityId }),
          },
          {
            label: t('editor.places.addByHand'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('EditorPlaceForm', { cityId }),
          },
        ],
      });

    const renderItem = ({ item }) =>
      item.place ? (
        <CuratedRow cityId={cityId} item={item} isReordering={isReordering} />
      ) : (
        <Text
          role="heading"
          variant="captionStrong"
          color="muted"
          style={styles.heading}
        >
          {t(`sections.${item.section}`)}
        </Text>
      );

    const footer = isReordering ? (
      <Button
        label={t('common.done')}
        onPress={() => setIsReorderEnabled(false)}
      />
    ) : (
      status === 'draft' &&
      shownPlaces.length > 0 && (
        <DraftActions cityId={cityId} drafts={shownPlaces} />
      )
    );

    return (
      <Screen
        header={
          <Header title={t('editor.places.title')} subtitle={city.name}>
            {canReorder && !isReordering && (
              <IconButton
                icon="swap-vertical"
                label={t('editor.places.reorder')}
                onPress={() => setIsReorderEnabled(true)}
              />
            )}
            <IconButton
              icon="add"
              label={t('editor.places.add')}
              onPress={showAddMenu}
            />
          </Header>
        }
        footer={footer}
      >
        <Column gap="sm" style={styles.filters}>
          <SearchInput
            label={t('editor.places.search')}
            value={query}
            onChangeText={setQuery}
          />
          <Segments
            options={STATUSES.map(value => ({
              value,
              label: t(`editor.places.statuses.${value}`, {
                count: filterByStatus(places, value).length,
              }),
            }))}
            value={status}
            onChange={value => navigation.setParams({ status: value })}
          />
        </Column>
        <PagedList
          key={status}
          resource={{
            data: { items },
            refresh: () => useEditorPlaces.refresh(cityId),
          }}
          extraData={isReordering}
          getItemType={item => (item.place ? 'place' : 'heading')}
          renderItem={renderItem}
          emptyState={
            <NoPlaces cityId={cityId} status={status} query={query} />
          }
        />
      </Screen>
    );
  },
);

const styles = StyleSheet.create({
  filters: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.xs },
  heading: { paddingVertical: SPACE.sm },
});
