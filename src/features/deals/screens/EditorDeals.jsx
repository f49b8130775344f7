import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchInput } from '../../../components/SearchInput';
import { useDebouncedValue } from '../../../components/useDebouncedValue';
import { SPACE } from '../../../constants/theme';
import { EditorDealCard } from '../components/EditorDealCard';
import { useEditorDeals } from '../store/useEditorDeals';

const renderDeal = ({ item }) => <EditorDealCard deal={item} />;

export const EditorDeals = ({ navigation }) => {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const deals = useEditorDeals(searchText);
  const emptyKey = searchText ? 'editorDeals.noMatch' : 'editorDeals.empty';
  const addDeal = () => navigation.navigate('DealForm');

  return (
    <Screen
      offlineMessage={t('editorDeals.offline')}
      header={
        <Header title={t('deals.title')} subtitle={t('editorDeals.subtitle')}>
          <IconButton icon="add" label={t('dealForm.new')} onPress={addDeal} />
        </Header>
      }
    >
      <SearchInput
        label={t('editorDeals.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <PagedList
        resource={deals}
        renderItem={renderDeal}
        ItemSeparatorComponent={CardSeparator}
        emptyState={
          <EmptyState
            icon={searchText ? 'search' : 'pricetags'}
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          >
            <Button label={t('editorDeals.add')} onPress={addDeal} />
          </EmptyState>
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.md },
});
