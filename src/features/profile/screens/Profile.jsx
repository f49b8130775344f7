import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { refreshResources } from '../../../services/resource';
import { useAccount } from '../../../services/session';
import { PostcardGrid } from '../../postcards/components/PostcardGrid';
import { PersonalityCard } from '../../quiz/components/PersonalityCard';
import { WarningCard } from '../../safety/components/WarningCard';
import { refreshAccount } from '../../sign-in/store/sessionActions';
import { TripsSummary } from '../../trips/components/TripsSummary';
import { ProfileLayout } from '../components/ProfileLayout';
import { useMemberProfile } from '../store/useMemberProfile';

const refreshProfile = () => {
  refreshResources();
  return refreshAccount();
};

export const Profile = ({ navigation }) => {
  const { t } = useTranslation();
  const { profile, role } = useAccount();
  const { data: counts } = useMemberProfile(profile.id);
  return (
    <ProfileLayout
      isRoot
      member={profile}
      counts={counts}
      onRefresh={refreshProfile}
      actions={[
        {
          icon: 'create-outline',
          label: t('profile.edit'),
          onPress: () => navigation.navigate('EditProfile'),
        },
        {
          icon: 'settings-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
        },
      ]}
    >
      <WarningCard />
      {role === 'editor' && (
        <RowGroup>
          <ListRow
            icon="construct"
            tone="violet"
            title={t('profile.editorConsole')}
            onPress={() => navigation.navigate('EditorConsole')}
          />
        </RowGroup>
      )}
      <PersonalityCard
        personalityType={profile.personalityType}
        axisScores={profile.axisScores}
        onRetake={() => navigation.navigate('Quiz')}
      />
      <TripsSummary />
      <PostcardGrid memberId={profile.id} />
      <RowGroup>
        <ListRow
          icon="home"
          title={t('profile.stays')}
          onPress={() => navigation.navigate('Stays')}
        />
      </RowGroup>
    </ProfileLayout>
  );
};
