import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { PostcardList } from '../components/PostcardList';
import { FEED_KEY, usePostcards } from '../store/usePostcards';

export const Postcards = ({ navigation }) => {
  const { t } = useTranslation();
  const feed = usePostcards(FEED_KEY);
  const openEditor = () => navigation.navigate('PostcardForm');
  return (
    <Screen
      header={
        <Header title={t('postcards.title')}>
          <IconButton
            icon="add"
            label={t('postcards.new')}
            onPress={openEditor}
          />
        </Header>
      }
    >
      <PostcardList
        resource={feed}
        showsOutbox
        emptyState={
          <EmptyState
            icon="images"
            title={t('postcards.emptyFeed.title')}
            message={t('postcards.emptyFeed.message')}
          >
            <Button label={t('postcards.make')} onPress={openEditor} />
            <Button
              variant="outline"
              label={t('postcards.emptyFeed.discover')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};
