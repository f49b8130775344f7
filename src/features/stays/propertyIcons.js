export const PROPERTY_ICONS = {
  room: 'bed-outline',
  apartment: 'business-outline',
  house: 'home-outline',
};
