import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMapColors } from '../../../constants/theme';
import { getDevice } from '../../../services/runtime';
import { buildMarkers } from '../buildMarkers';
import { buildNeighborhoodAreas, buildSketchStyle } from '../sketch';
import { PositionDot } from './Markers';

/**
 * Pins `places` on the provider's streets or, if `isSketch`, on the sketch of `guide`.
 * A new `camera` object moves the map.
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

  const labels = isSketch
    ? [...areas, ...guide.water.map(water => ({ ...water, isWater: true }))]
    : [];
  const markers = viewport
    ? buildMarkers({
        places,
        selectedPlace,
        labels,
        camera: movedCamera ?? camera,
        viewport,
        onSelectPlace,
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
