import fc from 'fast-check';
import {
  getPhotoAspectRatio,
  layOutCaption,
} from '../../src/features/postcards/templates/layout';

const TEXT_WIDTH = 300;

test('the printed caption keeps every visible character, in order', () => {
  const captionArbitrary = fc.string({
    unit: fc.constantFrom('a', 'W', '서', '🌸', ' ', '\n', '\t', '\u2028'),
    maxLength: 280,
    size: 'max',
  });
  fc.assert(
    fc.property(captionArbitrary, caption => {
      const { text } = layOutCaption(caption, TEXT_WIDTH);
      expect(text.replace(/[\s/]/g, '')).toBe(caption.replace(/\s/g, ''));
    }),
    { seed: 6 },
  );
});

test('a few line breaks are kept, without blank lines', () => {
  expect(layOutCaption('sun\n\n\nsea', TEXT_WIDTH).text).toBe('sun\nsea');
});

test('more than seven lines are joined', () => {
  expect(layOutCaption([...'12345678'].join('\n'), TEXT_WIDTH).text).toBe(
    '1 / 2 / 3 / 4 / 5 / 6 / 7 / 8',
  );
});

test('a longer caption gets a smaller font', () => {
  expect(layOutCaption('sea '.repeat(70), TEXT_WIDTH).fontSize).toBeLessThan(
    layOutCaption('sea', TEXT_WIDTH).fontSize,
  );
});

test.each([
  [3000, 4000, 3 / 4],
  [1920, 1080, 16 / 9],
  [100, 4000, 3 / 4],
  [9000, 1000, 16 / 9],
])('a photo of %i × %i has the aspect ratio %d', (width, height, expected) => {
  expect(getPhotoAspectRatio({ width, height })).toBe(expected);
});
