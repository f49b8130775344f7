import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { FONTS } from '../../../constants/theme';
import { CLASSIC_PALETTE as PALETTE } from './palette';
import { Caption, PrintedText } from './PrintedText';
import { createScaledStyles } from './scale';

const TEXT_WIDTH = 304;
const CAPITAL_EM_WIDTH = 0.74;
const MAX_TITLE_SIZE = 44;
const TWO_LINE_TITLE_SIZE = 22;

const layOutTitle = cityName => {
  const oneLineSize = TEXT_WIDTH / (cityName.length * CAPITAL_EM_WIDTH);
  return oneLineSize < TWO_LINE_TITLE_SIZE && /[ -]/.test(cityName)
    ? { fontSize: TWO_LINE_TITLE_SIZE, maxLineCount: 2 }
    : { fontSize: Math.min(oneLineSize, MAX_TITLE_SIZE), maxLineCount: 1 };
};

/** A large-letter souvenir card. */
export const Classic = ({ city, caption, photoElement }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Gradient colors={PALETTE.paper} direction="vertical" style={styles.card}>
      <View>
        {photoElement}
        <Gradient
          colors={PALETTE.shade}
          direction="vertical"
          style={styles.heading}
        >
          <PrintedText
            text={t('postcards.artwork.greeting')}
            fontSize={23}
            style={styles.greeting}
          />
          <PrintedText
            text={city.name.toUpperCase()}
            {...layOutTitle(city.name)}
            style={styles.title}
          />
        </Gradient>
      </View>
      <Caption caption={caption} width={TEXT_WIDTH} style={styles.caption} />
      <View style={styles.footer}>
        <View style={styles.rule} />
        <View style={styles.diamond} />
        <PrintedText
          text={city.country.toUpperCase()}
          fontSize={9}
          style={styles.country}
        />
        <View style={styles.diamond} />
        <View style={styles.rule} />
      </View>
    </Gradient>
  );
};

const useStyles = createScaledStyles({
  card: { padding: 13, gap: 11 },
  heading: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: 44,
    paddingBottom: 6,
    paddingHorizontal: 12,
  },
  greeting: {
    marginBottom: -3,
    fontFamily: FONTS.handwriting,
    color: PALETTE.greeting,
    textShadowColor: PALETTE.ink,
    textShadowOffset: { width: 0, height: 0.6 },
    textShadowRadius: 2,
    textAlign: 'center',
  },
  title: {
    fontFamily: FONTS.bold,
    letterSpacing: 2,
    color: PALETTE.title,
    textAlign: 'center',
    textShadowColor: PALETTE.accent,
    textShadowOffset: { width: 2, height: 2 },
    // Android draws no shadow with a radius of 0.
    textShadowRadius: 0.2,
  },
  caption: { marginHorizontal: 10, color: PALETTE.ink, textAlign: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  rule: { width: 44, height: 1, backgroundColor: PALETTE.rule },
  diamond: {
    width: 4,
    height: 4,
    backgroundColor: PALETTE.accent,
    transform: [{ rotate: '45deg' }],
  },
  country: {
    flexShrink: 1,
    fontFamily: FONTS.bold,
    letterSpacing: 2,
    color: PALETTE.accent,
    textAlign: 'center',
  },
});
