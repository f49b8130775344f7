import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { useAccount } from '../../../services/session';
import { PostcardList } from '../components/PostcardList';
import { usePostcards } from '../store/usePostcards';

export const MemberPostcards = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { memberId } = route.params;
  const postcards = usePostcards(memberId);
  const isOwn = useAccount()?.id === memberId;
  const emptyKey = isOwn ? 'postcards.emptyOwn' : 'postcards.emptyMember';
  const openEditor = () => navigation.navigate('PostcardForm');
  return (
    <Screen
      header={
        <Header title={t(isOwn ? 'postcards.ownTitle' : 'postcards.herTitle')}>
          {isOwn && (
            <IconButton
              icon="add"
              label={t('postcards.new')}
              onPress={openEditor}
            />
          )}
        </Header>
      }
    >
      <PostcardList
        resource={postcards}
        showsOutbox={isOwn}
        emptyState={
          <EmptyState
            icon="images"
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          >
            {isOwn && (
              <Button label={t('postcards.make')} onPress={openEditor} />
            )}
          </EmptyState>
        }
      />
    </Screen>
  );
};
