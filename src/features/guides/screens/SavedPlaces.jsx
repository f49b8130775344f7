import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ErrorNotice } from '../../../components/Notice';
import { Spinner } from '../../../components/ResourceState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { PlaceRow } from '../components/PlaceRow';
import { useGuide } from '../store/useGuide';
import { usePlaceContext } from '../store/usePlaceFilters';
import { useSavedPlaces } from '../store/useSavedPlaces';

const SavedInGuide = ({ guide, onOpenGuide }) => {
  const { t } = useTranslation();
  const placeContext = usePlaceContext(guide);
  return (
    <Column>
      <SectionTitle
        title={guide.city.name}
        action={{ label: t('saved.openGuide'), onPress: onOpenGuide }}
      />
      {guide.places
        .filter(place => placeContext.savedPlaceIds.has(place.id))
        .map(place => (
          <PlaceRow key={place.id} place={place} placeContext={placeContext} />
        ))}
    </Column>
  );
};

const SavedInCity = ({ cityId, onOpenGuide }) => {
  const { data: guide, error } = useGuide(cityId);
  if (guide) return <SavedInGuide guide={guide} onOpenGuide={onOpenGuide} />;
  return error ? <ErrorNotice error={error} /> : <Spinner />;
};

export const SavedPlaces = ({ navigation }) => {
  const { t } = useTranslation();
  const { savedPlaces } = useSavedPlaces();
  const cityIds = [...new Set(savedPlaces.map(saved => saved.cityId))].sort();
  return (
    <Screen header={<Header title={t('saved.title')} />}>
      <ScrollContent>
        {cityIds.map(cityId => (
          <SavedInCity
            key={cityId}
            cityId={cityId}
            onOpenGuide={() => navigation.navigate('City', { cityId })}
          />
        ))}
        {cityIds.length === 0 && (
          <EmptyState
            icon="bookmark"
            title={t('saved.emptyTitle')}
            message={t('saved.emptyMessage')}
          >
            <Button label={t('saved.browse')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
};
