import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/IconTile';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { groupTrips, useTrips } from '../store/useTrips';
import { THUMBNAIL_SIZE } from './CityRow';
import { TripRow } from './TripRow';
import { WishCitiesRow } from './WishCitiesRow';

const MAX_ROWS_PER_GROUP = 2;

/** The section of her own profile with her next trips, her latest past ones and her wish cities. */
export const TripsSummary = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = useTrips();
  const trips = resource.data;
  const { upcomingTrips, pastTrips } = groupTrips(trips ?? []);
  const shownTrips = [upcomingTrips, pastTrips].flatMap(group =>
    group.slice(0, MAX_ROWS_PER_GROUP),
  );
  return (
    <Column>
      <SectionTitle
        title={t('trips.title')}
        action={{
          label: t('common.seeAll'),
          'aria-label': t('trips.seeAll'),
          onPress: () => navigation.navigate('Trips'),
        }}
      />
      {!trips && <ResourceStateRow resource={resource} />}
      {trips && upcomingTrips.length === 0 && (
        <ListRow
          leading={<IconTile icon="add" size={THUMBNAIL_SIZE} />}
          title={t('trips.add')}
          subtitle={t('trips.addHint')}
          onPress={() => navigation.navigate('TripForm')}
        />
      )}
      {shownTrips.map(trip => (
        <TripRow key={trip.id} trip={trip} />
      ))}
      <WishCitiesRow />
    </Column>
  );
};
