import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { SPACE } from '../../../constants/theme';
import { TripCard } from '../components/TripCard';
import { TripMenuButton } from '../components/TripMenuButton';
import { TripRow } from '../components/TripRow';
import { WishCitiesRow } from '../components/WishCitiesRow';
import { groupTrips, useTrips } from '../store/useTrips';

const buildSectionItems = (type, trips) =>
  trips.length === 0
    ? []
    : [
        { id: type, type: 'title' },
        ...trips.map(trip => ({ id: trip.id, type, trip })),
      ];

const buildListItems = trips => {
  const { upcomingTrips, pastTrips } = groupTrips(trips);
  return [
    ...buildSectionItems('upcoming', upcomingTrips),
    ...buildSectionItems('past', pastTrips),
  ];
};

const ListItem = ({ id, type, trip }) => {
  const { t } = useTranslation();
  if (type === 'title')
    return (
      <View style={styles.title}>
        <SectionTitle title={t(`trips.${id}`)} />
      </View>
    );
  if (type === 'upcoming') return <TripCard trip={trip} />;
  return (
    <TripRow
      trip={trip}
      trailing={
        <TripMenuButton key={id} trip={trip} variant="plain" color="muted" />
      }
    />
  );
};

const renderItem = ({ item }) => <ListItem {...item} />;

export const Trips = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: trips, error, refresh } = useTrips();
  return (
    <Screen
      header={<Header title={t('trips.title')} />}
      footer={
        <Button
          icon="add"
          label={t('trips.add')}
          requiresConnection
          onPress={() => navigation.navigate('TripForm')}
        />
      }
    >
      <PagedList
        resource={{
          data: trips && { items: buildListItems(trips) },
          error,
          refresh,
        }}
        renderItem={renderItem}
        getItemType={item => item.type}
        ListHeaderComponent={WishCitiesRow}
        emptyState={
          <EmptyState
            icon="airplane"
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { paddingTop: SPACE.lg, paddingBottom: SPACE.xs },
});
