import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { formatCity } from '../../../i18n/formatText';
import { AirmailStripes, PostmarkedStamp } from './AirmailArtwork';
import { STAMP_PALETTE as PALETTE } from './palette';
import { Caption, PrintedText } from './PrintedText';
import { createScaledStyles } from './scale';

const TEXT_WIDTH = 312;

/** An airmail card with a postmarked stamp. */
export const Stamp = ({ city, caption, photoElement }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.stripes}>
        <AirmailStripes />
      </View>
      <View style={styles.paper}>
        {photoElement}
        <Caption caption={caption} width={TEXT_WIDTH} style={styles.caption} />
        <View style={styles.footer}>
          <View style={styles.airmailLabel}>
            <PrintedText
              text={t('postcards.artwork.airMail').toUpperCase()}
              fontSize={8}
              style={styles.airmailText}
            />
          </View>
          <PrintedText
            text={formatCity(city).toUpperCase()}
            fontSize={11}
            style={styles.city}
          />
        </View>
      </View>
      <View style={styles.stamp}>
        <PostmarkedStamp />
      </View>
    </View>
  );
};

const useStyles = createScaledStyles({
  card: { overflow: 'hidden', backgroundColor: PALETTE.paper },
  stripes: { position: 'absolute', top: 0, left: 0 },
  paper: { margin: 8, padding: 11, gap: 10, backgroundColor: PALETTE.paper },
  stamp: { position: 'absolute', top: 22, right: 22 },
  caption: { color: PALETTE.ink },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  airmailLabel: {
    paddingHorizontal: 7,
    paddingVertical: 4,
    borderRadius: 2,
    backgroundColor: PALETTE.blue,
  },
  airmailText: {
    fontFamily: FONTS.bold,
    letterSpacing: 1.2,
    color: PALETTE.white,
  },
  city: {
    flex: 1,
    fontFamily: FONTS.bold,
    letterSpacing: 1,
    color: PALETTE.red,
    textAlign: 'right',
  },
});
