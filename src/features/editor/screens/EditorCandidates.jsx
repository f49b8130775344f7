import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECTIONS } from '../../../../common/guideTaxonomy';
import { MAX_SELECTION_COUNT } from '../../../../common/schemas/editorPlaces';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { TextButton } from '../../../components/SectionTitle';
import { useAction } from '../../../components/useAction';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { SPACE } from '../../../constants/theme';
import { CategoryChips } from '../../guides/components/CategoryChips';
import { SectionTabs } from '../../guides/components/SectionTabs';
import { CandidateRow } from '../components/CandidateRow';
import { NoCandidates } from '../components/NoCandidates';
import { withEditorCity } from '../components/withEditorCity';
import { useCandidatePages, useCandidates } from '../store/useCandidates';
import { addDrafts } from '../store/useEditorPlaces';

const NO_FILTER = { section: null, category: null };

export const EditorCandidates = withEditorCity(({ city, navigation }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedIds, setSelectedIds] = useState([]);
  const query = useDebouncedValue(text.trim());
  const { resource, section, categoryCounts, matchCount } = useCandidates({
    cityId: city.id,
    query,
    ...filter,
  });
  const isSourceEmpty =
    text === '' && query === '' && Object.keys(categoryCounts).length === 0;
  const isSelectionFull = selectedIds.length >= MAX_SELECTION_COUNT;

  const changeText = nextText => {
    setText(nextText);
    setFilter(NO_FILTER);
  };

  const toggleCandidate = useCallback(
    placeId =>
      setSelectedIds(ids =>
        ids.includes(placeId)
          ? ids.filter(id => id !== placeId)
          : [...ids, placeId],
      ),
    [],
  );

  const [importSelection, isImporting] = useAction(async () => {
    await addDrafts(city.id, selectedIds);
    await useCandidatePages.updateItems(items =>
      items.filter(item => !selectedIds.includes(item.id)),
    );
    navigation.popTo('EditorPlaces', { cityId: city.id, status: null });
  });

  const filters = (
    <Column gap="sm">
      <SectionTabs
        sections={SECTIONS}
        value={section}
        onChange={value => setFilter({ ...NO_FILTER, section: value })}
      />
      <CategoryChips
        section={section}
        category={filter.category}
        categoryCounts={categoryCounts}
        matchCount={matchCount}
        onChange={category => setFilter({ section, category })}
      />
    </Column>
  );

  return (
    <Screen
      header={
        <Header
          title={t('editor.steps.EditorCandidates.title')}
          subtitle={city.name}
        >
          {selectedIds.length > 0 && (
            <TextButton
              label={t('editor.candidates.clear')}
              onPress={() => setSelectedIds([])}
            />
          )}
        </Header>
      }
      footer={
        selectedIds.length > 0 && (
          <>
            {isSelectionFull && (
              <Notice message={t('editor.candidates.selectionFull')} />
            )}
            <Button
              label={t('editor.candidates.import', {
                count: selectedIds.length,
              })}
              isLoading={isImporting}
              requiresConnection
              onPress={importSelection}
            />
          </>
        )
      }
    >
      {!isSourceEmpty && (
        <SearchInput
          label={t('editor.candidates.search')}
          value={text}
          onChangeText={changeText}
          style={styles.search}
        />
      )}
      <PagedList
        key={query}
        resource={resource}
        extraData={selectedIds}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            isSelected={selectedIds.includes(item.id)}
            disabled={isSelectionFull && !selectedIds.includes(item.id)}
            onToggle={toggleCandidate}
          />
        )}
        ListHeaderComponent={isSourceEmpty ? null : filters}
        emptyState={<NoCandidates city={city} isSourceEmpty={isSourceEmpty} />}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.xs },
});
