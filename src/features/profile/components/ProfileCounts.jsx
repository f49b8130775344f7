import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SIZE } from '../../../constants/theme';
import { getAccountId } from '../../../services/session';

const Count = ({ name, count, onPress }) => {
  const { t } = useTranslation();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress} style={styles.count}>
      <Text variant="heading">
        {count?.toLocaleString() ?? t('profile.unknownCount')}
      </Text>
      <Text variant="caption" color="muted">
        {t(`profile.counts.${name}`, { count: count ?? 0 })}
      </Text>
    </Container>
  );
};

/** `counts` is undefined until it has loaded. */
export const ProfileCounts = ({ member, counts }) => {
  const navigation = useNavigation();
  const openTrips = () => navigation.navigate('Trips');
  const openList = listName => navigation.push('Follows', { member, listName });
  return (
    <Row fill wrap gap="xs" justify="space-around">
      <Count
        name="trips"
        count={counts?.tripCount}
        onPress={member.id === getAccountId() ? openTrips : undefined}
      />
      <Count
        name="followers"
        count={counts?.followerCount}
        onPress={() => openList('followers')}
      />
      <Count
        name="following"
        count={counts?.followingCount}
        onPress={() => openList('following')}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  count: {
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    alignItems: 'center',
  },
});
