import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { foldText } from '../../../../common/text';
import { Button } from '../../../components/Button';
import { showActionMenu } from '../../../components/dialogs';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { CityPicker } from '../../cities/components/CityPicker';
import { ConsoleAreas } from '../components/ConsoleAreas';
import { GuideTile } from '../components/GuideTile';
import { startGuide, useEditorCities } from '../store/useEditorCities';

export const EditorConsole = ({ navigation }) => {
  const { t } = useTranslation();
  const resource = useEditorCities();
  const [query, setQuery] = useState('');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const matches = resource.data?.filter(city =>
    foldText(city.name + city.country).includes(foldText(query)),
  );

  const openCity = city =>
    navigation.navigate('EditorCity', { cityId: city.id });

  const [addListedCity, isAdding] = useAction(async city => {
    setIsPickerOpen(false);
    await startGuide(city.id);
    openCity(city);
  });

  const showAddMenu = () =>
    showActionMenu({
      title: t('editor.console.addCity'),
      actions: [
        {
          label: t('editor.console.fromWorldList'),
          icon: 'earth-outline',
          onPress: () => setIsPickerOpen(true),
        },
        {
          label: t('editor.console.byHand'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('EditorCityForm', {}),
        },
      ],
    });

  return (
    <Screen
      header={<Header title={t('editor.title')} />}
      footer={
        <Button
          icon="add"
          label={t('editor.console.addCity')}
          isLoading={isAdding}
          requiresConnection
          onPress={showAddMenu}
        />
      }
    >
      <PagedList
        resource={{ ...resource, data: matches && { items: matches } }}
        renderItem={({ item }) => (
          <GuideTile city={item} onPress={() => openCity(item)} />
        )}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <Column gap="lg" style={styles.listHeader}>
            <ConsoleAreas />
            <SectionTitle title={t('editor.console.guides')} />
            <SearchInput
              label={t('editor.console.search')}
              value={query}
              onChangeText={setQuery}
            />
          </Column>
        }
        emptyState={
          <EmptyState
            icon="map"
            title={t(query ? 'guides.noMatchTitle' : 'guides.emptyTitle')}
            message={t('editor.console.emptyMessage')}
          />
        }
      />
      {isPickerOpen && (
        <CityPicker
          title={t('editor.console.addCity')}
          onSelect={addListedCity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ listHeader: { paddingBottom: SPACE.lg } });
