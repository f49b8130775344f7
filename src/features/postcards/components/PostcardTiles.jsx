import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RemoteImage } from '../../../components/RemoteImage';
import { ResourceStateRow } from '../../../components/ResourceStateRow';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { formatPostcardLabel } from '../formatPostcard';
import { usePendingPostcards } from '../store/postcardOutbox';

const MAX_TILE_COUNT = 9;

/** `icon` and `title` show until a photo in `children` covers them. */
const Tile = ({ label, icon = 'image-outline', title, onPress, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={styles.tile}>
        <Icon name={icon} size={26} />
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          {title}
        </Text>
        {children}
      </Touchable>
    </View>
  );
};

export const PostcardTiles = ({ resource, isOwn }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const postcards = resource.data?.items ?? [];
  const ownPendingItems = usePendingPostcards(postcards);
  const pendingItems = isOwn ? ownPendingItems : [];
  const openForm = () => navigation.navigate('PostcardForm');

  if (postcards.length + pendingItems.length === 0) {
    if (!resource.data) return <ResourceStateRow resource={resource} />;
    const emptyKey = isOwn ? 'postcards.emptyOwn' : 'postcards.emptyMember';
    return (
      <ListRow
        icon="images-outline"
        title={t(`${emptyKey}.title`)}
        subtitle={t(`${emptyKey}.message`)}
        onPress={isOwn ? openForm : undefined}
      />
    );
  }

  const tiles = [
    isOwn && (
      <Tile
        key="new"
        label={t('postcards.new')}
        icon="add"
        title={t('postcards.newShort')}
        onPress={openForm}
      />
    ),
    ...pendingItems.map(({ id, payload, photos, status }) => (
      <Tile
        key={id}
        label={t('postcards.pending.label', { city: payload.city.name })}
        title={payload.city.name}
        onPress={() => navigation.navigate('Postcards')}
      >
        <Image
          source={{ uri: photos.photo.uri }}
          style={StyleSheet.absoluteFill}
        />
        <Badge
          tone={status === 'failed' ? 'error' : 'notice'}
          label={t(`postcards.pending.badge.${status}`)}
          style={styles.badge}
        />
      </Tile>
    )),
    ...postcards.map(postcard => (
      <Tile
        key={postcard.id}
        label={formatPostcardLabel(postcard)}
        title={postcard.city.name}
        onPress={() =>
          navigation.navigate('Postcard', { postcardId: postcard.id })
        }
      >
        <RemoteImage
          imageUrl={postcard.photoUrl}
          size="small"
          style={StyleSheet.absoluteFill}
        />
      </Tile>
    )),
  ];
  return (
    <View style={styles.grid}>
      {tiles.filter(Boolean).slice(0, MAX_TILE_COUNT)}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  badge: { position: 'absolute', bottom: SPACE.xs, alignSelf: 'center' },
}));
