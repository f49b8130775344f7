// Letters that Unicode decomposition does not reduce to ASCII.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ł: 'l',
  þ: 'th',
  ı: 'i',
  ə: 'e',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
// ASCII, Latin-1, modifier, general and CJK punctuation.
const PUNCTUATION =
  /[!-/:-@[-`{-~\u00a1-\u00bf\u02b9-\u02bf\u200b-\u206f\u3001-\u3003\u30fb]/g;

/**
 * Returns `text` in lower case, without accents or punctuation, with single spaces between words.
 * Hangul stays decomposed, so a partly typed syllable is a prefix of the complete one.
 */
export const foldWords = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(PUNCTUATION, '')
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .trim();

/** Returns the search key of `text`: `foldWords` without spaces. */
export const foldText = text => foldWords(text).replaceAll(' ', '');

export const countCodePoints = text => Array.from(text).length;
