import { foldText, foldWords } from '../../../common/text';

/** `describePlace(place)` returns the further words to search, such as its category and neighborhood. */
export const buildSearchIndex = (places, describePlace) =>
  places.map(place => ({
    place,
    nameKey: `${foldText(place.name)} ${foldText(place.localName ?? '')}`,
    detailWords: ` ${foldWords(describePlace(place))}`,
    tipWords: ` ${foldWords(place.tip)}`,
  }));

const NO_MATCH = 3;

// A term matches anywhere in a name, because many scripts have no spaces, but only at a word start elsewhere.
const rankTerm = ({ nameKey, detailWords, tipWords }, term) => {
  if (nameKey.includes(term)) return 0;
  if (detailWords.includes(` ${term}`)) return 1;
  return tipWords.includes(` ${term}`) ? 2 : NO_MATCH;
};

/** Returns the places that match every word of `query`: by name first, then by details, then by tip. */
export const searchPlaces = (searchIndex, query) => {
  const terms = foldWords(query).split(' ');
  const placesByRank = [[], [], []];
  for (const entry of searchIndex) {
    const rank = Math.max(...terms.map(term => rankTerm(entry, term)));
    if (rank !== NO_MATCH) placesByRank[rank].push(entry.place);
  }
  return placesByRank.flat();
};
