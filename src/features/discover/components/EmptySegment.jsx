import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useAccount } from '../../../services/session';
import { groupTrips, useTrips } from '../../trips/store/useTrips';
import { useWishCities } from '../../trips/store/useWishCities';

/** `reason` explains why the wishes or trips that she already has give no match. */
const NoMatches = ({ reason }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      title={t('discover.empty.title')}
      message={t('discover.empty.message')}
    >
      {reason && <Notice tone="primary" message={reason} />}
      <Button
        label={t('trips.add')}
        requiresConnection
        onPress={() => navigation.navigate('TripForm')}
      />
      <Button
        variant="outline"
        label={t('wishCities.add')}
        requiresConnection
        onPress={() => navigation.navigate('WishCities')}
      />
    </EmptyState>
  );
};

const NoSwaps = () => {
  const { t } = useTranslation();
  const { data: cities = [] } = useWishCities();
  const homeCity = useAccount()?.profile.homeCity.name;
  return (
    <NoMatches
      reason={cities.length > 0 && t('discover.empty.noSwaps', { homeCity })}
    />
  );
};

const NoSharedDays = () => {
  const { t } = useTranslation();
  const { upcomingTrips } = groupTrips(useTrips().data ?? []);
  if (upcomingTrips.length === 0) return <NoMatches />;
  const hasPublicTrip = upcomingTrips.some(
    trip => trip.visibility === 'public',
  );
  return (
    <NoMatches
      reason={
        hasPublicTrip
          ? t('discover.empty.noSharedDays')
          : t('discover.empty.noPublicTrips')
      }
    />
  );
};

export const EmptySegment = ({ segment, onShowMatches }) => {
  const { t } = useTranslation();
  if (segment === 'swaps') return <NoSwaps />;
  if (segment === 'sameDestination') return <NoSharedDays />;
  return (
    <EmptyState
      icon="people"
      title={t('discover.empty.followedTitle')}
      message={t('discover.empty.followedMessage')}
    >
      <Button
        label={t('discover.empty.followedAction')}
        onPress={onShowMatches}
      />
    </EmptyState>
  );
};
