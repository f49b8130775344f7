import { Map as MapLibre, Marker } from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Map } from '../../../src/native/Map';

const mockJumpTo = jest.fn();

jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: ({ ref }) => {
    ref.current = { jumpTo: mockJumpTo };
    return null;
  },
  Map: jest.fn(({ children }) => children),
  Marker: jest.fn(({ children }) => children),
}));

const CAMERA = { center: [-9.1, 38.7], zoom: 13 };
const marker = {
  id: 'castle',
  point: CAMERA.center,
  label: 'Castle',
  onPress: jest.fn(),
};

const buildMap = props => <Map camera={CAMERA} markers={[marker]} {...props} />;

beforeEach(() => jest.clearAllMocks());

test('handles a marker press without passing it to the map', () => {
  render(buildMap());
  const event = { stopPropagation: jest.fn() };
  Marker.mock.lastCall[0].onPress(event);
  expect(marker.onPress).toHaveBeenCalledTimes(1);
  expect(event.stopPropagation).toHaveBeenCalled();
});

test('lets a screen reader activate a marker', () => {
  render(buildMap());
  fireEvent(
    screen.getByRole('button', { name: 'Castle' }),
    'accessibilityAction',
  );
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test('moves for a new camera object with equal values', () => {
  render(buildMap());
  screen.rerender(buildMap({ camera: { ...CAMERA } }));
  expect(mockJumpTo.mock.calls).toEqual([[CAMERA]]);
});

test('does not move when only the markers change', () => {
  render(buildMap());
  screen.rerender(buildMap({ markers: [] }));
  expect(mockJumpTo).not.toHaveBeenCalled();
});

test('reports the center and zoom after a move', () => {
  const onCameraChange = jest.fn();
  render(buildMap({ onCameraChange }));
  MapLibre.mock.lastCall[0].onRegionDidChange({
    nativeEvent: { ...CAMERA, pitch: 0 },
  });
  expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
});
