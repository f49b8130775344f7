import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MemberPhoto } from '../../../components/Avatar';
import { Scrim } from '../../../components/Gradient';
import { Text } from '../../../components/Text';
import { RADIUS, SPACE } from '../../../constants/theme';
import { formatCity, joinDetails } from '../../../i18n/formatText';
import { ScoreBadge } from './ScoreBadge';

export const CardPicture = ({ member, score }) => {
  const { t } = useTranslation();
  const { displayName, homeCity, personalityType } = member;
  return (
    <View style={styles.picture}>
      {/* The key keeps a recycled card from showing the previous member's photo. */}
      <MemberPhoto key={member.id} member={member} initialSize={72} />
      <View>
        <Scrim height="100%" />
        <View style={styles.caption}>
          <Text variant="heading" color="white" numberOfLines={1}>
            {displayName}
          </Text>
          <Text color="white" numberOfLines={3}>
            {joinDetails(
              formatCity(homeCity),
              personalityType && t(`personalities.${personalityType}.name`),
            )}
          </Text>
        </View>
      </View>
      <ScoreBadge
        score={score}
        // Rose would blend into the gradient that replaces a missing photo.
        tone={member.photoUrl ? 'rose' : 'white'}
        style={styles.score}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    aspectRatio: 1.2,
    justifyContent: 'flex-end',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    overflow: 'hidden',
  },
  caption: {
    paddingTop: SPACE.xxl,
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.md,
  },
  score: { position: 'absolute', top: SPACE.md, left: SPACE.md },
});
