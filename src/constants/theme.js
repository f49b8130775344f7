import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

// These colors lie on pictures or on the rose fill, so both color schemes share them.
export const FIXED_COLORS = {
  rose: '#CC2A52',
  plum: '#7A2A83',
  white: '#FFFFFF',
  night: '#221A24',
  scrim: 'rgba(34, 26, 36, 0.66)',
  scrimDeep: 'rgba(34, 26, 36, 0.9)',
  scrimClear: 'rgba(34, 26, 36, 0)',
  shadow: 'rgba(34, 26, 36, 0.12)',
  transparent: 'transparent',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  primary: FIXED_COLORS.rose,
  background: '#FFFFFF',
  surface: '#FFFFFF',
  field: '#F7F5F7',
  line: '#EDE9EE',
  outline: '#8F8794',
  ink: '#221A24',
  muted: '#6B6370',
  success: '#177A55',
  successTint: '#E2F4EA',
  notice: '#8A5300',
  noticeTint: '#FFF4DE',
  error: '#B3261E',
  errorTint: '#FDECEA',
  primaryTint: '#FFF1F4',
  amber: '#9A4B00',
  amberTint: '#FFEBD6',
  violet: FIXED_COLORS.plum,
  violetTint: '#F2E4F6',
  blue: '#35589F',
  blueTint: '#E2EAFB',
  teal: '#0F6E78',
  tealTint: '#DDF3F4',
};

const DARK_COLORS = {
  ...FIXED_COLORS,
  primary: '#FF8FA9',
  background: '#161118',
  surface: '#211A24',
  field: '#2A222E',
  line: '#3A3140',
  outline: '#8F8794',
  ink: '#F6F1F7',
  muted: '#B8AFBD',
  success: '#66D6A9',
  successTint: '#16352A',
  notice: '#FFD089',
  noticeTint: '#3B2C10',
  error: '#FFB4AB',
  errorTint: '#431B18',
  primaryTint: '#391C28',
  amber: '#FFBD7D',
  amberTint: '#3D2712',
  violet: '#E3AEEB',
  violetTint: '#361D3B',
  blue: '#A9C2F7',
  blueTint: '#1D2946',
  teal: '#83D8E0',
  tealTint: '#123438',
};

export const BRAND_GRADIENT = [FIXED_COLORS.rose, FIXED_COLORS.plum];

export const SPACE = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
};

export const RADIUS = { sm: 12, md: 16, lg: 24, xl: 32, pill: 999 };

export const SIZE = { touchTarget: 44, iconButton: 48, control: 56 };

export const CARD_SHADOW = `0 4px 16px ${FIXED_COLORS.shadow}`;

// PostScript names. The font files have the same names, because Android resolves a font by file name.
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  handwriting: 'Caveat-SemiBold',
};

export const TEXT_STYLES = StyleSheet.create({
  title: {
    fontFamily: FONTS.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.5,
  },
  heading: {
    fontFamily: FONTS.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  subheading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
});

/** The root subscribes to the color scheme once; a subscription in every Text slows down lists. */
export const ColorSchemeContext = createContext('light');

export const useIsDark = () => useContext(ColorSchemeContext) === 'dark';

export const useColors = () => (useIsDark() ? DARK_COLORS : LIGHT_COLORS);

/** Returns a hook that gives the style sheet of `buildStyles(colors)` for the current color scheme. */
export const createStyles = buildStyles => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  const useStyles = () => (useIsDark() ? darkStyles : lightStyles);
  return useStyles;
};

/** Returns one style for each of `tokens`, which sets `property` to the token's value. */
export const buildTokenStyles = (property, tokens) =>
  Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [
      name,
      { [property]: value },
    ]),
  );

const LIGHT_MAP_COLORS = {
  land: '#F7F2EA',
  water: '#C3DBF0',
  outline: '#FFFFFF',
  areas: ['#E1F0DC', '#E2E8FB', '#F0E3F7', '#FFE3E9', '#FFEFD0', '#FFDFD1'],
};
const DARK_MAP_COLORS = {
  land: '#1E1921',
  water: '#1B2C42',
  outline: '#3A3140',
  areas: ['#223327', '#252B45', '#33253D', '#3F242E', '#3A311D', '#3F2A21'],
};

export const useMapColors = () =>
  useIsDark() ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
