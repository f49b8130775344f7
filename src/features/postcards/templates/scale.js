import { createContext, useContext, useMemo } from 'react';

const UNITLESS_PROPERTIES = ['flex', 'flexShrink', 'opacity'];

/** Points per design unit. */
export const ScaleContext = createContext(1);

export const useScale = () => useContext(ScaleContext);

const mapValues = (object, mapValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, mapValue(value, key)]),
  );

const scaleStyle = (style, scale) =>
  mapValues(style, (value, property) =>
    typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property)
      ? value * scale
      : value,
  );

/** Returns a hook that gives `designStyles` with every length converted from design units to points. */
export const createScaledStyles = designStyles => {
  const useStyles = () => {
    const scale = useScale();
    return useMemo(
      () => mapValues(designStyles, style => scaleStyle(style, scale)),
      [scale],
    );
  };
  return useStyles;
};
