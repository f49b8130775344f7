import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { FONTS } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { FILM_PALETTE as PALETTE } from './palette';
import { Caption, PrintedText } from './PrintedText';
import { createScaledStyles } from './scale';

// The vertical row is longer than any postcard. The card clips the rest.
const LANDSCAPE_LAYOUT = { holeCount: 15, textWidth: 324 };
const PORTRAIT_LAYOUT = { holeCount: 29, textWidth: 288 };

const Perforations = ({ holeCount, styles }) => (
  <View style={styles.edge}>
    <View style={styles.holes}>
      {Array.from({ length: holeCount }, (_, index) => (
        <View key={index} style={styles.hole} />
      ))}
    </View>
  </View>
);

/** A frame of 35 mm film. The perforations run along the photo's long sides. */
export const Film = ({ city, caption, photoElement, isPortrait }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const landscapeStyles = useLandscapeStyles();
  const portraitStyles = usePortraitStyles();
  const orientedStyles = isPortrait ? portraitStyles : landscapeStyles;
  const { holeCount, textWidth } = isPortrait
    ? PORTRAIT_LAYOUT
    : LANDSCAPE_LAYOUT;
  return (
    <View style={[styles.card, orientedStyles.card]}>
      <Perforations holeCount={holeCount} styles={orientedStyles} />
      <View style={orientedStyles.frame}>
        <View style={styles.edgeRow}>
          {['filmStock', 'frameNumber'].map(key => (
            <PrintedText
              key={key}
              text={t(`postcards.artwork.${key}`).toUpperCase()}
              fontSize={7}
              style={styles.edgePrint}
            />
          ))}
        </View>
        <View style={styles.photo}>
          {photoElement}
          <Gradient
            colors={PALETTE.lightLeak}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <PrintedText
          text={joinDetails(city.name, city.country).toUpperCase()}
          fontSize={11}
          style={[styles.edgePrint, styles.city]}
        />
        <Caption caption={caption} width={textWidth} style={styles.caption} />
      </View>
      <Perforations holeCount={holeCount} styles={orientedStyles} />
    </View>
  );
};

const useStyles = createScaledStyles({
  card: { overflow: 'hidden', backgroundColor: PALETTE.base },
  edgeRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingBottom: 5,
  },
  edgePrint: {
    fontFamily: FONTS.bold,
    letterSpacing: 1.8,
    color: PALETTE.edgePrint,
  },
  photo: { borderRadius: 5, overflow: 'hidden' },
  city: { marginTop: 11, paddingHorizontal: 4 },
  caption: { marginTop: 4, color: PALETTE.ink },
});

const HOLE_STYLE = { borderRadius: 2.5, backgroundColor: PALETTE.hole };

const useLandscapeStyles = createScaledStyles({
  frame: { paddingHorizontal: 14, paddingBottom: 2 },
  edge: { paddingVertical: 8, paddingLeft: 7 },
  holes: { flexDirection: 'row', gap: 14 },
  hole: { ...HOLE_STYLE, width: 10, height: 13 },
});

const usePortraitStyles = createScaledStyles({
  card: { flexDirection: 'row' },
  frame: { flex: 1, paddingTop: 10, paddingBottom: 14 },
  edge: { width: 32 },
  holes: { position: 'absolute', top: 8, left: 9.5, gap: 14 },
  hole: { ...HOLE_STYLE, width: 13, height: 10 },
});
