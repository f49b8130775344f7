import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { sortByDistance } from '../guides/placeFilters';
import { usePlaceFilters } from '../guides/store/usePlaceFilters';
import { fitCamera } from './geometry';

const CLOSE_ZOOM = 14.3;
// With more places than this, the first view leaves out the outlying ones, which would shrink the center.
const MAX_FULLY_FITTED_COUNT = 15;
const CENTRAL_SHARE = 0.55;

const findMedian = values =>
  values.sort((first, second) => first - second)[Math.floor(values.length / 2)];

const fitCentralPlaces = (places, viewport) => {
  if (places.length <= MAX_FULLY_FITTED_COUNT)
    return fitCamera(places, viewport);
  const lat = findMedian(places.map(place => place.lat));
  const lon = findMedian(places.map(place => place.lon));
  const centralPlaces = sortByDistance(places, { lat, lon }).slice(
    0,
    Math.ceil(places.length * CENTRAL_SHARE),
  );
  return { ...fitCamera(centralPlaces, viewport), center: [lon, lat] };
};

const buildCloseCamera = ({ lat, lon }) => ({
  center: [lon, lat],
  zoom: CLOSE_ZOOM,
});

/** Returns `[camera, centerOn]`. The camera fits `places` again when a filter or `selectionKey` changes. */
export const useMapCamera = ({ city, places, focusPlace, selectionKey }) => {
  const { width, height } = useWindowDimensions();
  const filterKey = JSON.stringify([usePlaceFilters(), selectionKey]);
  const fitPlaces = () =>
    fitCentralPlaces(places.length > 0 ? places : [city], {
      width: width * 0.85,
      height: height * 0.5,
      maxZoom: CLOSE_ZOOM,
    });
  const [state, setState] = useState(() => ({
    filterKey,
    camera: focusPlace ? buildCloseCamera(focusPlace) : fitPlaces(),
  }));
  if (state.filterKey !== filterKey)
    setState({
      filterKey,
      camera: places.length > 0 ? fitPlaces() : state.camera,
    });

  return [
    state.camera,
    position => setState({ filterKey, camera: buildCloseCamera(position) }),
  ];
};
