import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COVER_SHEET_OVERLAP } from '../../../components/CoverSheet';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { useIsOnline } from '../../../services/connectivity';
import { GuideMap } from './GuideMap';
import { MapCaption } from './MapCaption';

const MAP_HEIGHT = 300;
const HEIGHT_WITHOUT_MAP = 108;
// The sketch has no streets, so it shows a wider area to give the pin surroundings.
const SKETCH_ZOOM = 13.6;
const STREET_ZOOM = 15.5;
const LANDMARK_COUNT = 12;

/** The map above a place page. If it cannot load, only the space for the header remains. */
export const PlaceMap = ({ guide, place, position }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isSketch = !useIsOnline() || !guide.mapStyleUrl;
  const [failure, setFailure] = useState(null);
  const camera = useMemo(
    () => ({
      center: [place.lon, place.lat],
      zoom: isSketch ? SKETCH_ZOOM : STREET_ZOOM,
    }),
    [place, isSketch],
  );
  if (failure?.isSketch === isSketch)
    return <View style={{ height: HEIGHT_WITHOUT_MAP + top }} />;

  const landmarks = isSketch
    ? guide.places
        .filter(({ section }) => section === 'seeDo')
        .slice(0, LANDMARK_COUNT)
    : [];
  return (
    <View testID="place-map" style={{ height: MAP_HEIGHT + top }}>
      <GuideMap
        guide={guide}
        places={landmarks}
        selectedPlace={place}
        position={position}
        camera={camera}
        isSketch={isSketch}
        onError={() => setFailure({ isSketch })}
      />
      <Touchable
        aria-label={t('map.open')}
        onPress={() =>
          navigation.push('CityMap', {
            cityId: guide.city.id,
            placeId: place.id,
          })
        }
        style={styles.overlay}
      >
        <MapCaption isSketch={isSketch} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.gutter,
    paddingBottom: COVER_SHEET_OVERLAP + SPACE.sm,
  },
});
