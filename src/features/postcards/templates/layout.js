import {
  MAX_PHOTO_ASPECT_RATIO,
  MIN_PHOTO_ASPECT_RATIO,
} from '../../../../common/schemas/postcards';

// Templates are measured in design units: a postcard is DESIGN_WIDTH wide at any size. The limits
// here keep a 1,080 px render under the 2,048 px height at which the server would scale it down.

export const DESIGN_WIDTH = 360;
export const MAX_CAPTION_HEIGHT = 150;
export const LINE_HEIGHT_RATIO = 1.22;

const DEFAULT_PHOTO_ASPECT_RATIO = 4 / 3;
const MAX_CAPTION_LINE_COUNT = 7;
const MIN_FONT_SIZE = 8;
const MAX_HANDWRITING_FONT_SIZE = 24;
// Scripts that Caveat lacks use the system font, which looks much larger at the same size.
const MAX_FALLBACK_FONT_SIZE = 16;
// Word wrapping leaves the end of each line empty.
const LINE_FILL_RATIO = 0.92;

/** A photo outside the supported range is cropped around its center. */
export const getPhotoAspectRatio = photo =>
  photo
    ? Math.min(
        Math.max(photo.width / photo.height, MIN_PHOTO_ASPECT_RATIO),
        MAX_PHOTO_ASPECT_RATIO,
      )
    : DEFAULT_PHOTO_ASPECT_RATIO;

// Latin, Cyrillic and general punctuation.
const isHandwritten = character =>
  /[ -\u024f\u0400-\u04ff\u2010-\u2027]/.test(character);

const estimateEmWidth = character => {
  if (character.length > 1) return 1.3;
  if (!isHandwritten(character)) return 1;
  return character === character.toLowerCase() ? 0.35 : 0.55;
};

const splitLines = caption => {
  const lines = caption
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map(line => line.replace(/\s+/g, ' ').trim())
    .filter(Boolean);
  return lines.length > MAX_CAPTION_LINE_COUNT ? [lines.join(' / ')] : lines;
};

/**
 * Returns the `text` to print and the largest `fontSize` at which it is estimated to fit `width`.
 * Blank lines are dropped, and too many lines are joined with slashes, like quoted verse.
 */
export const layOutCaption = (caption, width) => {
  const lines = splitLines(caption);
  const text = lines.join('\n');
  const lineWidths = lines.map(line =>
    Array.from(line, estimateEmWidth).reduce((sum, em) => sum + em),
  );
  const estimateHeight = fontSize =>
    lineWidths.reduce(
      (lineCount, em) =>
        lineCount + Math.ceil((em * fontSize) / (width * LINE_FILL_RATIO)),
      0,
    ) *
    fontSize *
    LINE_HEIGHT_RATIO;

  const characters = Array.from(text);
  let fontSize =
    characters.filter(isHandwritten).length > characters.length * 0.6
      ? MAX_HANDWRITING_FONT_SIZE
      : MAX_FALLBACK_FONT_SIZE;
  while (
    fontSize > MIN_FONT_SIZE &&
    estimateHeight(fontSize) > MAX_CAPTION_HEIGHT
  )
    fontSize--;
  return { text, fontSize };
};
