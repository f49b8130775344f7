import { MapLabel, PlaceDot, PlacePin } from './components/Markers';
import { createMarkerLayout } from './markerLayout';

const PIN_BOX = { width: 31, height: 31 };
const SELECTED_PIN_BOX = { width: 44, height: 44 };
const DOT_BOX = { width: 8, height: 8 };
const LABEL_HEIGHT = 10;
const LABEL_CHARACTER_WIDTH = 8;
// Each marker is a native view.
const MAX_PLACE_MARKER_COUNT = 100;

/** Lays out the selected pin, then `labels`, then `places`. A place without room for its pin gets a dot. */
export const buildMarkers = ({
  places,
  selectedPlace,
  labels,
  camera,
  viewport,
  onSelectPlace,
}) => {
  const reserveBox = createMarkerLayout({ camera, viewport });
  const buildMarker = (place, element) => ({
    id: place.id,
    point: [place.lon, place.lat],
    element,
  });
  const buildPin = place => ({
    ...buildMarker(
      place,
      <PlacePin place={place} isSelected={place === selectedPlace} />,
    ),
    label: place.name,
    onPress: onSelectPlace && (() => onSelectPlace(place)),
  });

  const selectedPins =
    selectedPlace &&
    reserveBox([selectedPlace.lon, selectedPlace.lat], SELECTED_PIN_BOX)
      ? [buildPin(selectedPlace)]
      : [];

  const labelMarkers = labels
    .filter(({ name, labelPoint }) =>
      reserveBox(labelPoint, {
        width: name.length * LABEL_CHARACTER_WIDTH,
        height: LABEL_HEIGHT,
      }),
    )
    .map(({ name, labelPoint, isWater }) => ({
      id: `label:${name}:${labelPoint}`,
      point: labelPoint,
      element: <MapLabel name={name} isWater={isWater} />,
    }));

  const pins = [];
  const dots = [];
  for (const place of places) {
    if (pins.length + dots.length === MAX_PLACE_MARKER_COUNT) break;
    const point = [place.lon, place.lat];
    if (reserveBox(point, PIN_BOX)) pins.push(buildPin(place));
    else if (reserveBox(point, DOT_BOX))
      dots.push({
        ...buildMarker(place, <PlaceDot place={place} />),
        id: `dot:${place.id}`,
      });
  }
  return [...labelMarkers, ...dots, ...pins, ...selectedPins];
};
