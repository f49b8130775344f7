import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ChipRow } from '../../../components/Chip';
import { Scrim } from '../../../components/Gradient';
import { Column } from '../../../components/Layout';
import { RemoteImage } from '../../../components/RemoteImage';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { formatPostcardLabel } from '../formatPostcard';
import { FOLLOWED_KEY, usePostcards } from '../store/usePostcards';

const MAX_TILE_COUNT = 10;

/** The newest postcards of the women she follows. It renders nothing while there are none. */
export const PostcardStrip = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { data } = usePostcards(FOLLOWED_KEY);
  if (!data?.items.length) return null;
  return (
    <Column>
      <SectionTitle
        title={t('postcards.newest')}
        action={{
          label: t('common.seeAll'),
          'aria-label': t('postcards.seeAll'),
          onPress: () => navigation.navigate('Postcards'),
        }}
      />
      <ChipRow>
        {data.items.slice(0, MAX_TILE_COUNT).map(postcard => (
          <Touchable
            key={postcard.id}
            aria-label={formatPostcardLabel(postcard)}
            onPress={() =>
              navigation.navigate('Postcard', { postcardId: postcard.id })
            }
            style={styles.tile}
          >
            <RemoteImage
              imageUrl={postcard.photoUrl}
              size="small"
              style={StyleSheet.absoluteFill}
            />
            <Scrim height="60%" />
            <Avatar member={postcard.author} size={36} />
            <Column style={styles.text}>
              <Text variant="subheading" color="white" numberOfLines={1}>
                {postcard.city.name}
              </Text>
              <Text variant="caption" color="white" numberOfLines={1}>
                {postcard.author.displayName}
              </Text>
            </Column>
          </Touchable>
        ))}
      </ChipRow>
    </Column>
  );
};

const useStyles = createStyles(colors => ({
  tile: {
    width: 124,
    minHeight: 160,
    padding: SPACE.sm,
    justifyContent: 'space-between',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.plum,
  },
  text: { paddingHorizontal: SPACE.xs },
}));
