export const PURPOSE_ICONS = {
  leisure: 'sunny-outline',
  business: 'briefcase-outline',
};

export const VISIBILITY_ICONS = {
  public: 'globe-outline',
  connections: 'people-outline',
  private: 'lock-closed-outline',
};
