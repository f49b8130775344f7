import {
  Camera,
  Map as MapLibre,
  Marker,
} from '@maplibre/maplibre-react-native';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

// Camera props are compared by value, so they could not return a panned map to the same position.
const MapCamera = ({ camera }) => {
  const cameraRef = useRef(null);
  const [initialCamera] = useState(camera);
  const appliedCameraRef = useRef(camera);

  useEffect(() => {
    if (camera === appliedCameraRef.current) return;
    appliedCameraRef.current = camera;
    cameraRef.current.jumpTo(camera);
  }, [camera]);

  return (
    <Camera
      ref={cameraRef}
      initialViewState={initialCamera}
      minZoom={9}
      maxZoom={19}
    />
  );
};

const MapMarker = ({ marker: { point, label, onPress, element } }) => {
  const handlePress = event => {
    // The event would bubble to the map's onPress.
    event.stopPropagation();
    onPress?.();
  };
  const buttonProps = onPress && {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: () => onPress(),
  };
  return (
    <Marker lngLat={point} onPress={handlePress}>
      <View collapsable={false} {...buttonProps}>
        {element}
      </View>
    </Marker>
  );
};

export const Map = ({
  isInteractive,
  mapStyle,
  camera,
  markers,
  onPress,
  onCameraChange,
  onError,
}) => (
  <MapLibre
    mapStyle={mapStyle}
    // Android's default surface view ignores clipping and screen transitions.
    androidView="texture"
    dragPan={isInteractive}
    touchZoom={isInteractive}
    doubleTapZoom={isInteractive}
    doubleTapHoldZoom={isInteractive}
    touchRotate={false}
    touchPitch={false}
    attribution={false}
    compass={false}
    logo={false}
    onPress={() => onPress()}
    onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
      onCameraChange({ center, zoom })
    }
    onDidFailLoadingMap={() => onError()}
  >
    <MapCamera camera={camera} />
    {markers.map(marker => (
      <MapMarker key={marker.id} marker={marker} />
    ))}
  </MapLibre>
);
