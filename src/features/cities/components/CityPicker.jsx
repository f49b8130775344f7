import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_CITY_QUERY_LENGTH } from '../../../../common/limits';
import { foldText } from '../../../../common/text';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { SearchInput } from '../../../components/SearchInput';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { joinDetails } from '../../../i18n/formatText';
import { useCitySearch } from '../store/useCitySearch';

const CityResults = ({ query, onSelect }) => {
  const { t } = useTranslation();
  const search = useCitySearch(query);
  if (!search.data) return <ResourceStateRow resource={search} />;
  if (search.data.length === 0)
    return <Text color="muted">{t('cityPicker.noResults', { query })}</Text>;
  return (
    <Column>
      {search.data.map(city => (
        <ListRow
          key={city.id}
          icon={city.featured ? 'map-outline' : 'location-outline'}
          title={city.name}
          subtitle={joinDetails(
            city.region !== city.name && city.region,
            city.country,
          )}
          trailing={null}
          onPress={() => onSelect(city)}
        />
      ))}
    </Column>
  );
};

/** A search sheet over the world list. Mount it while it is open. */
export const CityPicker = ({ title, onSelect, onClose }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <Sheet title={title} isTall onClose={onClose}>
      <SearchInput
        autoFocus
        label={t('cityPicker.search')}
        value={text}
        onChangeText={setText}
      />
      {foldText(query).length >= MIN_CITY_QUERY_LENGTH ? (
        <CityResults query={query} onSelect={onSelect} />
      ) : (
        <Text color="muted">{t('cityPicker.hint')}</Text>
      )}
    </Sheet>
  );
};
