import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAccount } from '../../../services/session';
import { usePostcards } from '../store/usePostcards';
import { PostcardTiles } from './PostcardTiles';

/** The Postcards section of a profile. */
export const PostcardGrid = ({ memberId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const resource = usePostcards(memberId);
  const isOwn = useAccount()?.id === memberId;
  const seeAllAction = {
    label: t('common.seeAll'),
    'aria-label': t('postcards.seeAll'),
    onPress: () => navigation.navigate('MemberPostcards', { memberId }),
  };
  return (
    <Column>
      <SectionTitle
        title={t('postcards.title')}
        action={resource.data?.items.length > 0 && seeAllAction}
      />
      <PostcardTiles resource={resource} isOwn={isOwn} />
      {isOwn && (
        <ListRow
          icon="mail-open-outline"
          title={t('postcards.feedLink.title')}
          subtitle={t('postcards.feedLink.subtitle')}
          onPress={() => navigation.navigate('Postcards')}
        />
      )}
    </Column>
  );
};
