import { useTranslation } from 'react-i18next';
import { ResourceStateScreen } from '../../../components/ResourceStateScreen';
import { refreshResources } from '../../../services/resource';
import { getAccountId } from '../../../services/session';
import { PostcardGrid } from '../../postcards/components/PostcardGrid';
import { PersonalityCard } from '../../quiz/components/PersonalityCard';
import { showSafetyMenu } from '../../safety/memberActions';
import { PastTrips } from '../../trips/components/PastTrips';
import { MemberActions } from '../components/MemberActions';
import { ProfileLayout } from '../components/ProfileLayout';
import { useMemberProfile } from '../store/useMemberProfile';

export const Member = ({ navigation, route }) => {
  const { t } = useTranslation();
  const resource = useMemberProfile(route.params.memberId);
  if (!resource.data) return <ResourceStateScreen resource={resource} />;

  const { member, isFollower } = resource.data;
  const isOwnProfile = member.id === getAccountId();
  const menuAction = {
    icon: 'ellipsis-vertical',
    label: t('common.more'),
    onPress: () => showSafetyMenu({ navigation, member }),
  };
  const refreshProfile = () => {
    refreshResources();
    return resource.refresh();
  };

  return (
    <ProfileLayout
      member={member}
      counts={resource.data}
      detail={isFollower && t('profile.followsYou')}
      actions={isOwnProfile ? [] : [menuAction]}
      onRefresh={refreshProfile}
    >
      {!isOwnProfile && <MemberActions profile={resource.data} />}
      <PersonalityCard
        personalityType={member.personalityType}
        axisScores={member.axisScores}
      />
      <PastTrips memberId={member.id} />
      <PostcardGrid memberId={member.id} />
    </ProfileLayout>
  );
};
