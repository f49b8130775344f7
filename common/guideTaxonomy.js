export const CATEGORIES_BY_SECTION = {
  neighborhood: [
    'historic',
    'central',
    'creative',
    'nightlife',
    'waterfront',
    'residential',
  ],
  eatDrink: [
    'restaurant',
    'cafe',
    'bar',
    'bakery',
    'dessert',
    'quickBite',
    'market',
  ],
  seeDo: [
    'landmark',
    'museum',
    'viewpoint',
    'park',
    'worship',
    'shopping',
    'performance',
    'wellness',
    'walk',
  ],
};

export const SECTIONS = Object.keys(CATEGORIES_BY_SECTION);

export const PLACE_TAGS = [
  'vegetarian',
  'vegan',
  'stepFree',
  'terrace',
  'solo',
  'free',
];

export const PHONE_KINDS = ['emergency', 'police', 'ambulance', 'helpline'];

export const FACT_TOPICS = [
  'arrival',
  'taxi',
  'metro',
  'hospital',
  'currency',
  'plug',
];
