import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SPACE } from '../../../constants/theme';
import { useAccount } from '../../../services/session';

export const OwnPhotoPrompt = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  if (account.profile.photoUrl) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="person-circle-outline"
        title={t('gate.ownPhoto.title')}
        subtitle={t('gate.ownPhoto.message')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
});
