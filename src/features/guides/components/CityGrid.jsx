import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { foldText } from '../../../../common/text';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { ResourceState } from '../../../components/ResourceState';
import { ScrollContent } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { useAccount } from '../../../services/session';
import { useFeaturedCities, useStoredGuides } from '../store/useGuide';
import { CityCard } from './CityCard';

// A stored guide stays listed after an editor unfeatures its city.
const mergeCities = (featuredCities, storedGuides) => {
  const storedCities = storedGuides.map(({ city, places }) => ({
    ...city,
    placeCount: places.length,
    nameKeys: [],
  }));
  const citiesById = new Map(
    [...storedCities, ...featuredCities].map(city => [city.id, city]),
  );
  return [...citiesById.values()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
};

const matchesQuery = (city, queryKey) =>
  foldText(city.name + city.country).includes(queryKey) ||
  city.nameKeys.some(key => key.startsWith(queryKey));

/** The searchable grid of guides. Signed out, it lists the stored ones. `children` precede the grid. */
export const CityGrid = ({ children }) => {
  const { t } = useTranslation();
  const isSignedIn = useAccount() !== null;
  const featuredCities = useFeaturedCities(isSignedIn ? '' : null);
  const storedGuides = useStoredGuides();
  const [query, setQuery] = useState('');
  const cities = mergeCities(featuredCities.data ?? [], storedGuides);
  const matches = cities.filter(city => matchesQuery(city, foldText(query)));

  if (cities.length === 0) {
    return (
      <ScrollContent>
        {isSignedIn && !featuredCities.data ? (
          <ResourceState resource={featuredCities} />
        ) : (
          <EmptyState
            title={t('guides.emptyTitle')}
            message={t(
              isSignedIn ? 'guides.emptyMessage' : 'guides.emptySignedOut',
            )}
          />
        )}
      </ScrollContent>
    );
  }

  return (
    <ScrollContent onRefresh={isSignedIn ? featuredCities.refresh : undefined}>
      <SearchInput
        label={t('guides.search')}
        value={query}
        onChangeText={setQuery}
      />
      {query === '' && children}
      {matches.length === 0 ? (
        <EmptyState
          icon="search"
          title={t('guides.noMatchTitle')}
          message={t('guides.noMatchMessage', { query: query.trim() })}
        >
          <Button
            variant="outline"
            label={t('guides.showAll')}
            onPress={() => setQuery('')}
          />
        </EmptyState>
      ) : (
        <Column gap="md">
          <SectionTitle
            title={t(isSignedIn ? 'guides.featured' : 'guides.stored')}
          />
          <View style={styles.grid}>
            {matches.map(city => (
              <View key={city.id} style={styles.cell}>
                <CityCard
                  city={city}
                  subtitle={joinDetails(
                    city.country,
                    t('guides.placeCount', { count: city.placeCount }),
                  )}
                />
              </View>
            ))}
          </View>
          {storedGuides.length > 0 && (
            <Text variant="caption" color="muted" align="center">
              {t('guides.removeHint')}
            </Text>
          )}
          <Text variant="caption" color="muted" align="center">
            {t('guides.dataCredit')}
          </Text>
        </Column>
      )}
    </ScrollContent>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.md / 2 },
  cell: { width: '50%', padding: SPACE.md / 2 },
});
