import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapColors } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';
import { selectVisibleMarkers } from '../markerLayout';
import { buildNeighborhoodAreas, buildSketchStyle } from '../sketch';
import { MapLabel, PlacePin, PositionDot } from './Markers';

const PIN_SIZE = 34;
const LABEL_HEIGHT = 14;
const LABEL_CHARACTER_WIDTH = 8;

const buildLabelMarker = ({ name, labelPoint }, isWater) => ({
  id: `label:${name}:${labelPoint}`,
  point: labelPoint,
  width: name.length * LABEL_CHARACTER_WIDTH,
  height: LABEL_HEIGHT,
  element: <MapLabel name={name} isWater={isWater} />,
});

/**
 * Pins `places` on the provider's streets or, if `isSketch`, on the sketch of `guide`. Where markers
 * would overlap, the earlier place wins until she zooms in. A new `camera` object moves the map.
 */
export const GuideMap = ({
  guide,
  places,
  selectedPlace,
  position,
  camera,
  isSketch,
  onSelectPlace,
  onError,
}) => {
  const device = getDevice();
  const colors = useMapColors();
  const [viewport, setViewport] = useState(null);
  const [movedCamera, setMovedCamera] = useState(null);
  const areas = useMemo(() => buildNeighborhoodAreas(guide.places), [guide]);
  const sketchStyle = useMemo(
    () => buildSketchStyle({ areas, water: guide.water, colors }),
    [areas, guide, colors],
  );

  const buildPinMarker = place => ({
    id: place.id,
    point: [place.lon, place.lat],
    width: PIN_SIZE,
    height: PIN_SIZE,
    label: place.name,
    onPress: onSelectPlace && (() => onSelectPlace(place)),
    element: <PlacePin place={place} isSelected={place === selectedPlace} />,
  });

  const candidates = [
    ...(selectedPlace
      ? [
          {
            ...buildPinMarker(selectedPlace),
            width: PIN_SIZE * 1.4,
            height: PIN_SIZE * 1.4,
          },
        ]
      : []),
    ...(isSketch
      ? [
          ...areas.map(area => buildLabelMarker(area, false)),
          ...guide.water.map(water => buildLabelMarker(water, true)),
        ]
      : []),
    ...places.filter(place => place !== selectedPlace).map(buildPinMarker),
  ];
  const markers = viewport
    ? selectVisibleMarkers(candidates, {
        camera: movedCamera ?? camera,
        viewport,
      })
    : [];
  if (position)
    markers.unshift({
      id: 'position',
      point: [position.lon, position.lat],
      element: <PositionDot />,
    });

  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent: { layout } }) =>
        setViewport({ width: layout.width, height: layout.height })
      }
    >
      <device.Map
        mapStyle={isSketch ? sketchStyle : guide.mapStyleUrl}
        camera={camera}
        markers={markers}
        isInteractive={Boolean(onSelectPlace)}
        onCameraChange={setMovedCamera}
        onPress={() => onSelectPlace?.(null)}
        onError={onError}
      />
    </View>
  );
};
