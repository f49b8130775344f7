import { foldText, foldWords } from '../../../common/text.js';

/** Returns the value of `places.search_key`. The name comes first, because candidates sort by it. */
export const buildSearchKey = ({ name, localName, address }, keywords = []) =>
  [name, localName, address, ...keywords]
    .filter(Boolean)
    .map(foldText)
    .join(' ');

/** Returns a LIKE pattern for each word of `query`. Folding removes the LIKE wildcards. */
export const buildSearchPatterns = query =>
  foldWords(query)
    .split(' ')
    .filter(Boolean)
    .map(word => `%${word}%`);
