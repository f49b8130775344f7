import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { PostcardListScreen } from '../components/PostcardListScreen';
import { FEED_KEY } from '../store/usePostcards';

export const Postcards = ({ navigation }) => {
  const { t } = useTranslation();
  return (
    <PostcardListScreen
      title={t('postcards.title')}
      listKey={FEED_KEY}
      includesOwn
      emptyKey="postcards.emptyFeed"
      emptyAction={
        <Button
          variant="outline"
          label={t('postcards.emptyFeed.discover')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Discover' })}
        />
      }
    />
  );
};
