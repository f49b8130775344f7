import fc from 'fast-check';
import {
  formatPosition,
  parsePosition,
} from '../../common/schemas/position.js';

test.each([
  '38.71, -9.14',
  '38.71,-9.14',
  '38.71 -9.14',
  '38.71\t-9.14',
  '38,71 -9,14',
  '38,71; -9,14',
  '38,71, -9,14',
  '38,71,-9,14',
  ' (38.71, −9.14) ',
  '+38.71/-9.14',
  '38.71° N, 9.14° W',
  'n 38.71 w 9.14',
  '9.14W 38.71N',
  '38°42\'36"N 9°08\'24"W',
  '38°42′36″N 9°8′24″W',
  '３８．７１，－９．１４',
])('%j is read as 38.71, -9.14', text => {
  expect(formatPosition(parsePosition(text))).toBe('38.71, -9.14');
});

test.each([
  ['38.71', 'positionIncomplete'],
  ['38,71', 'positionIncomplete'],
  ['38,7,9', 'positionAmbiguous'],
  ['38.71, -9.14, 15', 'positionFormat'],
  ['38.71 N, 9.14 S', 'positionFormat'],
  ['38.71, -9.14 W', 'positionFormat'],
  ["38°72'N 9°8'W", 'positionFormat'],
  ['Rua Garrett 120', 'positionFormat'],
  ['126.98, 37.57', 'latitudeRange'],
  ['38.71, 190', 'longitudeRange'],
])('%j is refused with %s', (text, errorCode) => {
  expect(parsePosition(text)).toEqual({ errorCode });
});

test('a formatted position parses to the same position', () => {
  const createCoordinate = maxDegrees =>
    fc
      .integer({ min: -maxDegrees * 1e7, max: maxDegrees * 1e7 })
      .map(value => value / 1e7);
  fc.assert(
    fc.property(createCoordinate(90), createCoordinate(180), (lat, lon) => {
      expect(parsePosition(formatPosition({ lat, lon }))).toEqual({ lat, lon });
    }),
    { seed: 7 },
  );
});
