import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StayCityCard } from '../components/StayCityCard';
import { useStayCities } from '../store/useStayCities';

const renderStayCity = ({ item }) => <StayCityCard stayCity={item} />;

export const EditorStays = ({ navigation }) => {
  const { t } = useTranslation();
  const stayCities = useStayCities();
  return (
    <Screen
      header={
        <Header title={t('stays.title')} subtitle={t('editorStays.subtitle')} />
      }
    >
      <PagedList
        resource={stayCities}
        renderItem={renderStayCity}
        ItemSeparatorComponent={CardSeparator}
        emptyState={
          <EmptyState
            icon="home"
            title={t('editorStays.emptyTitle')}
            message={t('editorStays.emptyMessage')}
          >
            <Button
              variant="outline"
              label={t('editorStays.preview')}
              onPress={() => navigation.navigate('Stays')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
