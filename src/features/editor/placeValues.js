import { SECTIONS } from '../../../common/guideTaxonomy';
import { placeSchema } from '../../../common/schemas/editorPlaces';
import { formatPosition } from '../../../common/schemas/position';
import { foldText } from '../../../common/text';

/** Returns the form values for `place`, or for a new place. */
export const buildPlaceValues = place => ({
  ...placeSchema.getDefault(),
  status: 'draft',
  name: '',
  section: 'eatDrink',
  category: '',
  ...place,
  position: place ? formatPosition(place) : '',
  goodFor: place?.goodFor?.join(', ') ?? '',
});

/**
 * Returns the list items for the `places` that match `query`: a heading for each section, then its
 * places with their neighbors in the unfiltered order.
 */
export const buildPlaceItems = (places, query) => {
  const queryKey = foldText(query);
  const matchesQuery = ({ name, localName = '', address }) =>
    !queryKey || foldText(name + localName + address).includes(queryKey);

  return SECTIONS.flatMap(section => {
    const items = places
      .filter(place => place.section === section)
      .map((place, index, sectionPlaces) => ({
        id: place.id,
        place,
        firstPlace: sectionPlaces[0],
        previousPlace: sectionPlaces[index - 1],
        nextPlace: sectionPlaces[index + 1],
      }))
      .filter(({ place }) => matchesQuery(place));
    return items.length > 0 ? [{ id: section, section }, ...items] : [];
  });
};
