import { Map as MapLibre, Marker, setWorkerUrl } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { Pressable } from 'react-native';

setWorkerUrl(workerUrl);

const CONTAINER_STYLE = { width: '100%', height: '100%' };

const MapMarker = ({ map, marker: { point, label, onPress, element } }) => {
  const [container] = useState(() => document.createElement('div'));
  const [lon, lat] = point;

  useEffect(() => {
    const marker = new Marker({ element: container })
      .setLngLat([lon, lat])
      .addTo(map);
    // MapLibre labels every marker as a button.
    for (const attribute of ['role', 'aria-label'])
      container.removeAttribute(attribute);
    return () => {
      marker.remove();
    };
  }, [map, container, lon, lat]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {element}
      </Pressable>
    ) : (
      element
    ),
    container,
  );
};

export const Map = ({
  mapStyle,
  camera,
  markers,
  isInteractive,
  onCameraChange,
  onPress,
  onError,
}) => {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const reportError = useEffectEvent(() => onError());
  const reportPress = useEffectEvent(
    event =>
      event.originalEvent.target === event.target.getCanvas() && onPress(),
  );
  const reportCamera = useEffectEvent(({ target }) =>
    onCameraChange({
      center: target.getCenter().toArray(),
      zoom: target.getZoom(),
    }),
  );

  const createMap = useEffectEvent(
    () =>
      new MapLibre({
        container: containerRef.current,
        ...camera,
        interactive: isInteractive,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
        minZoom: 9,
        maxZoom: 19,
      }),
  );

  useEffect(() => {
    try {
      const instance = createMap();
      instance.touchZoomRotate.disableRotation();
      instance.on('error', () => reportError());
      instance.on('click', event => reportPress(event));
      instance.on('moveend', event => reportCamera(event));
      setMap(instance);
      return () => instance.remove();
    } catch {
      // The constructor throws where WebGL is unavailable.
      reportError();
      return undefined;
    }
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle, { diff: false });
  }, [map, mapStyle]);

  useEffect(() => {
    map?.jumpTo(camera);
  }, [map, camera]);

  return (
    <div ref={containerRef} style={CONTAINER_STYLE}>
      {map &&
        markers.map(marker => (
          <MapMarker key={marker.id} map={map} marker={marker} />
        ))}
    </div>
  );
};
