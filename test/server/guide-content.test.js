import { polygonContains } from 'd3-polygon';
import {
  CATEGORIES_BY_SECTION,
  FACT_TOPICS,
  PLACE_TAGS,
} from '../../common/guideTaxonomy.js';
import {
  listBundledGuides,
  readBundledGuide,
} from '../../server/features/guides/bundledGuides.js';
import { compileHours } from '../../server/features/guides/compileHours.js';

const guides = await Promise.all(
  (await listBundledGuides()).map(async name => [
    name,
    await readBundledGuide(name),
  ]),
);

describe.each(guides)(
  'the %s guide',
  (_name, { places, essentials, water }) => {
    const listPublished = section =>
      places.filter(place => place.section === section && !place.candidate);
    const listNames = predicate =>
      places.filter(predicate).map(place => place.name);

    test.each([
      ['neighborhood', 8],
      ['eatDrink', 26],
      ['seeDo', 26],
    ])('has in %s at least %i places', (section, minCount) => {
      expect(listPublished(section).length).toBeGreaterThanOrEqual(minCount);
    });

    test('has at least 8 candidates', () => {
      expect(listNames(place => place.candidate).length).toBeGreaterThanOrEqual(
        8,
      );
    });

    test('uses known categories', () => {
      expect(
        listNames(
          place =>
            !CATEGORIES_BY_SECTION[place.section].includes(place.category),
        ),
      ).toEqual([]);
    });

    test('uses known tags', () => {
      expect(
        listNames(place => place.tags?.some(tag => !PLACE_TAGS.includes(tag))),
      ).toEqual([]);
    });

    test('references only its own neighborhoods', () => {
      const neighborhoodNames = listPublished('neighborhood').map(
        place => place.name,
      );
      expect(
        listNames(
          place =>
            place.neighborhood &&
            !neighborhoodNames.includes(place.neighborhood),
        ),
      ).toEqual([]);
    });

    test('has usable hours for half of Eat & Drink', () => {
      const venues = listPublished('eatDrink');
      const venuesWithHours = venues.filter(place =>
        compileHours(place.hours, { countryCode: 'DE', now: new Date() }),
      );
      expect(venuesWithHours.length).toBeGreaterThanOrEqual(venues.length / 2);
    });

    test('has five places for a vegetarian', () => {
      const venues = listPublished('eatDrink').filter(place =>
        place.tags?.some(tag => ['vegetarian', 'vegan'].includes(tag)),
      );
      expect(venues.length).toBeGreaterThanOrEqual(5);
    });

    test('calls no place safe or unsafe', () => {
      expect(
        listNames(place =>
          /\b(un)?safe(r|st)?\b|dangerous|sketchy/i.test(
            [place.tip, place.character, place.evening].join(' '),
          ),
        ),
      ).toEqual([]);
    });

    test('has no pin in the sea', () => {
      const seas = water.filter(({ kind }) => kind === 'sea');
      expect(
        listNames(({ lon, lat }) =>
          seas.some(sea => polygonContains(sea.points, [lon, lat])),
        ),
      ).toEqual([]);
    });

    test('covers every essential topic', () => {
      expect(new Set(essentials.facts.map(fact => fact.topic))).toEqual(
        new Set(FACT_TOPICS),
      );
    });

    test('has a source for every number and fact', () => {
      expect(
        [...essentials.phones, ...essentials.facts].filter(
          entry => entry.sources.length === 0,
        ),
      ).toEqual([]);
    });
  },
);
