import fc from 'fast-check';
import { foldText } from '../../common/text';
import {
  filterPlaces,
  NO_FILTERS,
  sortByDistance,
} from '../../src/features/guides/placeFilters';
import {
  buildSearchIndex,
  searchPlaces,
} from '../../src/features/guides/placeSearch';

const buildPlace = (name, overrides) => ({
  id: name,
  name,
  tip: '',
  tags: [],
  ...overrides,
});
const getNames = places => places.map(place => place.name);

describe('search', () => {
  const searchIndex = buildSearchIndex(
    [
      buildPlace('Tram stop', { tip: 'Less than a short ride from Belém.' }),
      ...[
        'Belém',
        'Cœur',
        'Kadıköy',
        'Straße',
        "Ana's Kitchen",
        'Ikseon-dong',
      ].map(name => buildPlace(name)),
      buildPlace('Gwangjang Market', {
        localName: '광장시장',
        details: 'Jongno',
      }),
    ],
    place => place.details ?? '',
  );

  test.each([
    ['coeur', 'Cœur'],
    ['kadikoy', 'Kadıköy'],
    ['strasse', 'Straße'],
    ['anas', "Ana's Kitchen"],
    ['ana’s', "Ana's Kitchen"],
    ['ikseondong', 'Ikseon-dong'],
    [' IKSEON  dong', 'Ikseon-dong'],
    ['시장', 'Gwangjang Market'],
    ['광자', 'Gwangjang Market'],
    ['gwangjang', 'Gwangjang Market'],
    ['jongno market', 'Gwangjang Market'],
    ['ride', 'Tram stop'],
  ])('%j finds only %s', (query, expectedName) => {
    expect(getNames(searchPlaces(searchIndex, query))).toEqual([expectedName]);
  });

  test('a name match precedes a tip match', () => {
    expect(getNames(searchPlaces(searchIndex, 'belem'))).toEqual([
      'Belém',
      'Tram stop',
    ]);
  });

  test('case and Unicode normalization do not change a search key', () => {
    fc.assert(
      fc.property(
        fc.string({ unit: fc.constantFrom(..."aZéÑßœİıłØ서울パ ’'-") }),
        text => {
          expect(foldText(text.toUpperCase().normalize('NFD'))).toBe(
            foldText(text),
          );
        },
      ),
      { seed: 1 },
    );
  });
});

describe('filters', () => {
  const alwaysOpen = {
    firstDay: 0,
    isWeekly: true,
    patterns: [[[0, 1440]]],
    sequence: '0000000',
  };
  const places = [
    buildPlace('P', {
      tags: ['vegan'],
      neighborhoodId: 'monti',
      schedule: alwaysOpen,
    }),
    buildPlace('Q', { tags: ['vegetarian'] }),
    buildPlace('R', { neighborhoodId: 'monti' }),
  ];

  test.each([
    [{ tags: ['vegetarian'] }, ['P', 'Q']],
    [{ tags: ['vegan'] }, ['P']],
    [{ isOpenNow: true }, ['P']],
    [{ neighborhoodId: 'monti' }, ['P', 'R']],
    [{ isSavedOnly: true }, ['Q', 'R']],
    [{ isSavedOnly: true, tags: ['vegetarian'] }, ['Q']],
  ])('%j selects %j', (filters, expectedNames) => {
    expect(
      getNames(
        filterPlaces(
          places,
          { ...NO_FILTERS, ...filters },
          { cityMinute: 600, savedPlaceIds: new Set(['Q', 'R']) },
        ),
      ),
    ).toEqual(expectedNames);
  });
});

test('distance order accounts for the shorter degree of longitude', () => {
  const places = [
    buildPlace('north', { lat: 60.01, lon: 10 }),
    buildPlace('east', { lat: 60, lon: 10.015 }),
  ];
  expect(getNames(sortByDistance(places, { lat: 60, lon: 10 }))).toEqual([
    'east',
    'north',
  ]);
});
