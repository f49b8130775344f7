import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { useIsMember } from '../../../services/session';
import { CATEGORY_APPEARANCE } from '../appearance';
import { formatDistance } from '../formatPlace';
import { buildSaveAction, openPlace } from '../placeActions';
import { findPlace } from '../store/useGuide';
import { OpeningStatus } from './OpeningStatus';

/** `placeContext` comes from `usePlaceContext`. */
export const PlaceRow = memo(
  ({
    place,
    placeContext: { guide, cityMinute, position, savedPlaceIds },
    maxTipLineCount,
    style,
  }) => {
    const { t } = useTranslation();
    const styles = useStyles();
    const navigation = useNavigation();
    const isMember = useIsMember();
    const isSaved = savedPlaceIds.has(place.id);
    const distance = position && formatDistance(position, place);
    return (
      <View testID="place-row" style={[styles.row, style]}>
        <Touchable
          onPress={() => openPlace(navigation, { guide, place })}
          style={styles.content}
        >
          <IconTile {...CATEGORY_APPEARANCE[place.category]} size={56} />
          <View style={styles.details}>
            <Text variant="subheading" style={styles.name}>
              {place.name}
              {place.localName && (
                <Text color="muted">{`  ${place.localName}`}</Text>
              )}
            </Text>
            <Text variant="caption" color="muted">
              {joinDetails(
                t(`categories.${place.category}.name`),
                findPlace(guide, place.neighborhoodId)?.name,
                place.address,
              )}
            </Text>
            <Text numberOfLines={maxTipLineCount} style={styles.tip}>
              {place.tip}
            </Text>
            {place.section === 'neighborhood' ? (
              <Text variant="captionStrong" color="violet">
                {joinDetails(...(place.goodFor ?? []), distance)}
              </Text>
            ) : (
              <OpeningStatus
                schedule={place.schedule}
                cityMinute={cityMinute}
                suffix={distance}
              />
            )}
          </View>
        </Touchable>
        {isMember && (
          <IconButton
            {...buildSaveAction({ guide, place, isSaved })}
            variant="plain"
            color={isSaved ? 'primary' : 'muted'}
            style={styles.bookmark}
          />
        )}
      </View>
    );
  },
);

const useStyles = createStyles(colors => ({
  row: { borderTopWidth: 1, borderTopColor: colors.line },
  content: { flexDirection: 'row', gap: SPACE.md, paddingVertical: 14 },
  details: { flex: 1 },
  name: { paddingRight: SPACE.xxl },
  tip: { marginVertical: SPACE.xs },
  bookmark: { position: 'absolute', top: SPACE.xs, right: -10 },
}));
