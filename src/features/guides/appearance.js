/** The icon and color token of each place category. */
export const CATEGORY_APPEARANCE = {
  historic: { icon: 'hourglass', tone: 'amber' },
  central: { icon: 'business', tone: 'blue' },
  creative: { icon: 'brush', tone: 'primary' },
  nightlife: { icon: 'moon', tone: 'violet' },
  waterfront: { icon: 'boat', tone: 'teal' },
  residential: { icon: 'home', tone: 'success' },
  restaurant: { icon: 'restaurant', tone: 'primary' },
  cafe: { icon: 'cafe', tone: 'amber' },
  bar: { icon: 'wine', tone: 'violet' },
  bakery: { icon: 'storefront', tone: 'notice' },
  dessert: { icon: 'ice-cream', tone: 'teal' },
  quickBite: { icon: 'pizza', tone: 'blue' },
  market: { icon: 'basket', tone: 'success' },
  landmark: { icon: 'flag', tone: 'blue' },
  museum: { icon: 'color-palette', tone: 'violet' },
  viewpoint: { icon: 'eye', tone: 'teal' },
  park: { icon: 'leaf', tone: 'success' },
  worship: { icon: 'flame', tone: 'amber' },
  shopping: { icon: 'bag-handle', tone: 'primary' },
  performance: { icon: 'musical-notes', tone: 'violet' },
  wellness: { icon: 'water', tone: 'teal' },
  walk: { icon: 'walk', tone: 'notice' },
};

export const TAG_ICONS = {
  vegetarian: 'leaf-outline',
  vegan: 'nutrition-outline',
  stepFree: 'accessibility-outline',
  terrace: 'sunny-outline',
  solo: 'person-outline',
  free: 'gift-outline',
};

export const PHONE_ICONS = {
  emergency: 'alert-circle',
  police: 'shield',
  ambulance: 'medkit',
  helpline: 'heart',
};

export const FACT_ICONS = {
  arrival: 'airplane',
  taxi: 'car',
  metro: 'subway',
  hospital: 'medkit',
  currency: 'cash',
  plug: 'flash',
};
