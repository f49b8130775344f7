import { fields } from './fields.js';

const MAX_POSITION_LENGTH = 80;
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
// Decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter.
const COORDINATE = new RegExp(
  `^([NSEW+-]?) ?${NUMBER}(?: ?°(?: ?${NUMBER} ?'(?: ?${NUMBER} ?")?)?)? ?([NSEW]?)$`,
);
const SEPARATOR = /([ ,;/]+)/;

const normalizeSymbols = text =>
  text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/[′’‘]/g, "'")
    .replace(/[”“]|''/g, '"')
    .replace(/[−–—]/g, '-')
    .replace(/[()[\]\s]+/g, ' ')
    .trim()
    .toUpperCase();

const parseCoordinate = text => {
  const match = text.match(COORDINATE);
  if (!match) return null;
  const direction = match[1] + match[5];
  const [degrees, minutes, seconds] = match
    .slice(2, 5)
    .map((digits = '0') => Number(digits.replace(',', '.')));
  if (direction.length > 1 || minutes >= 60 || seconds >= 60) return null;
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return { direction, value: /[SW-]/.test(direction) ? -magnitude : magnitude };
};

const pairCoordinates = (first, second) => {
  if (!first || !second) return null;
  const [lat, lon] = /[EW]/.test(first.direction)
    ? [second, first]
    : [first, second];
  if (/[EW]/.test(lat.direction) || /[NS]/.test(lon.direction)) return null;
  return { lat: lat.value, lon: lon.value };
};

// A comma is a separator or a decimal mark, so the text is split at each separator in turn.
const listInterpretations = text => {
  const tokens = text.split(SEPARATOR);
  const positions = [];
  for (let index = 1; index < tokens.length; index += 2) {
    positions.push(
      pairCoordinates(
        parseCoordinate(tokens.slice(0, index).join('')),
        parseCoordinate(tokens.slice(index + 1).join('')),
      ),
    );
  }
  return positions.filter(Boolean);
};

/** Parses typed or pasted `text`, latitude first. Returns `{ lat, lon }` or `{ errorCode }`. */
export const parsePosition = text => {
  const normalizedText = normalizeSymbols(text);
  if (parseCoordinate(normalizedText))
    return { errorCode: 'positionIncomplete' };
  const [position, alternative] = listInterpretations(normalizedText);
  if (!position) return { errorCode: 'positionFormat' };
  if (alternative) return { errorCode: 'positionAmbiguous' };
  if (Math.abs(position.lat) > 90) return { errorCode: 'latitudeRange' };
  if (Math.abs(position.lon) > 180) return { errorCode: 'longitudeRange' };
  return position;
};

/** Formats with OpenStreetMap's precision of 7 decimals, and never with an exponent. */
export const formatPosition = ({ lat, lon }) =>
  [lat, lon].map(value => value.toFixed(7).replace(/\.?0+$/, '')).join(', ');

export const positionField = fields
  .line(MAX_POSITION_LENGTH)
  .required()
  .test('position', (text, { createError }) => {
    if (!text || text.length > MAX_POSITION_LENGTH * 2) return true;
    const { errorCode } = parsePosition(text);
    return errorCode ? createError({ message: { code: errorCode } }) : true;
  });
