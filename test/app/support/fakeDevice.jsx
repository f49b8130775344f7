import { Image, View } from 'react-native';

export const createMemoryStorage = () => {
  const values = new Map();
  return {
    values,
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, text) => {
      values.set(key, text);
    },
    removeMany: async keys => keys.forEach(key => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
  };
};

const createFakeNetwork = () => {
  const listeners = new Set();
  let hasNetwork = true;
  return {
    subscribe: listener => {
      listeners.add(listener);
      listener(hasNetwork);
      return () => listeners.delete(listener);
    },
    setHasNetwork: value => {
      hasNetwork = value;
      listeners.forEach(listener => listener(value));
    },
  };
};

/** A test picks a date with `fireEvent(screen.getByLabelText(label), 'change', date)`. */
const DatePicker = ({ label, onChange, children }) => (
  <View aria-label={label} onChange={onChange}>
    {children}
  </View>
);

/** The parts of `device` that every screen needs. A test passes any others in `overrides`. */
export const createFakeDevice = overrides => ({
  storage: createMemoryStorage(),
  network: createFakeNetwork(),
  files: {
    persist: async photo => photo,
    remove: async () => {},
    toFormPart: async photo => photo,
  },
  imageCache: {
    clear: async () => {},
    clearDownloads: jest.fn(async () => {}),
  },
  DatePicker,
  Gradient: View,
  Image,
  Map: () => null,
  ...overrides,
});
