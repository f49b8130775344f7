import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../services/session';
import { PostcardListScreen } from '../components/PostcardListScreen';

export const MemberPostcards = ({ route }) => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const isOwn = useAccount()?.id === memberId;
  return (
    <PostcardListScreen
      title={t(isOwn ? 'postcards.ownTitle' : 'postcards.herTitle')}
      listKey={memberId}
      includesOwn={isOwn}
      emptyKey={isOwn ? 'postcards.emptyOwn' : 'postcards.emptyMember'}
    />
  );
};
