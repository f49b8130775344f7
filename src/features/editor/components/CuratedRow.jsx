import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { listMissingFields } from '../../../../common/schemas/editorPlaces';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { createStyles, SPACE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { showPlaceMenu } from '../placeActions';
import { movePlace } from '../store/useEditorPlaces';
import { PlaceSummary } from './PlaceSummary';

const OrderButtons = ({
  cityId,
  item: { place, previousPlace, nextPlace },
}) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const swapPlaces = (upperPlace, lowerPlace) =>
    movePlace(cityId, {
      placeId: lowerPlace.id,
      beforePlaceId: upperPlace.id,
    }).catch(showErrorToast);
  return (
    <>
      <IconButton
        icon="arrow-up"
        label={t('editor.places.moveUp', { name: place.name })}
        disabled={!previousPlace || !isOnline}
        onPress={() => swapPlaces(previousPlace, place)}
      />
      <IconButton
        icon="arrow-down"
        label={t('editor.places.moveDown', { name: place.name })}
        disabled={!nextPlace || !isOnline}
        onPress={() => swapPlaces(place, nextPlace)}
      />
    </>
  );
};

const DraftStatus = ({ place }) => {
  const { t } = useTranslation();
  const missingFields = listMissingFields(place);
  const isReady = missingFields.length === 0;
  return (
    <Text variant="captionStrong" color={isReady ? 'success' : 'notice'}>
      {t(
        isReady
          ? 'editor.places.ready'
          : `editor.places.missing.${missingFields.join('-')}`,
      )}
    </Text>
  );
};

/** `item` comes from `buildPlaceItems`. */
export const CuratedRow = ({ cityId, item, isReordering }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { place, firstPlace } = item;
  return (
    <Row testID="curated-row" style={styles.row}>
      <Touchable
        onPress={() =>
          navigation.navigate('EditorPlaceForm', { cityId, placeId: place.id })
        }
        style={styles.content}
      >
        {isReordering ? (
          <>
            <Text variant="subheading">{place.name}</Text>
            <Text variant="caption" color="muted">
              {t(`categories.${place.category}.name`)}
            </Text>
          </>
        ) : (
          <PlaceSummary place={place}>
            {place.tip !== '' && (
              <Text numberOfLines={2} style={styles.tip}>
                {place.tip}
              </Text>
            )}
            {place.status === 'draft' && <DraftStatus place={place} />}
          </PlaceSummary>
        )}
      </Touchable>
      {isReordering ? (
        <OrderButtons cityId={cityId} item={item} />
      ) : (
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          color="muted"
          label={t('editor.places.options', { name: place.name })}
          onPress={() =>
            showPlaceMenu({ cityId, place, firstPlace }).catch(showErrorToast)
          }
        />
      )}
    </Row>
  );
};

const useStyles = createStyles(colors => ({
  row: { borderTopWidth: 1, borderTopColor: colors.line },
  content: { flex: 1, paddingVertical: SPACE.md },
  tip: { marginVertical: SPACE.xs },
}));
