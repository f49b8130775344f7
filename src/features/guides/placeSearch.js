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
const createTermRanker = term => {
  const wordStart = ` ${term}`;
  return ({ nameKey, detailWords, tipWords }) => {
    if (nameKey.includes(term)) return 0;
    if (detailWords.includes(wordStart)) return 1;
    return tipWords.includes(wordStart) ? 2 : NO_MATCH;
  };
};

/** Returns the places that match every word of `query`: by name first, then by details, then by tip. */
export const searchPlaces = (searchIndex, query) => {
  const termRankers = foldWords(query).split(' ').map(createTermRanker);
  const placesByRank = [[], [], []];
  for (const entry of searchIndex) {
    const rank = Math.max(...termRankers.map(rankEntry => rankEntry(entry)));
    if (rank !== NO_MATCH) placesByRank[rank].push(entry.place);
  }
  return placesByRank.flat();
};
