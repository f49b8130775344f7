import { createContext, useContext, useMemo } from 'react';

const UNITLESS_PROPERTIES = ['flex', 'flexShrink', 'opacity'];

/** Points per design unit. */
export const ScaleContext = createContext(1);

export const useScale = () => useContext(ScaleContext);

const scaleLengths = (object, scale) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => {
      if (value.constructor === Object)
        return [key, scaleLengths(value, scale)];
      const isLength =
        typeof value === 'number' && !UNITLESS_PROPERTIES.includes(key);
      return [key, isLength ? value * scale : value];
    }),
  );

/** Returns a hook that gives `designStyles` with every length converted from design units to points. */
export const createScaledStyles = designStyles => {
  const useStyles = () => {
    const scale = useScale();
    return useMemo(() => scaleLengths(designStyles, scale), [scale]);
  };
  return useStyles;
};
