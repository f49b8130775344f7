import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SIZE,
  useColors,
} from '../../../constants/theme';
import { CATEGORY_APPEARANCE } from '../../guides/appearance';

export const PlacePin = ({ place, isSelected }) => {
  const styles = useStyles();
  const colors = useColors();
  const { icon, tone } = CATEGORY_APPEARANCE[place.category];
  return (
    <View style={styles.touchTarget}>
      <View
        style={[
          styles.pin,
          { backgroundColor: colors[tone] },
          isSelected && styles.selectedPin,
        ]}
      >
        <Icon
          name={icon}
          size={isSelected ? 22 : 15}
          color={isSelected ? 'white' : 'background'}
        />
      </View>
    </View>
  );
};

export const PlaceDot = ({ place }) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View
      style={[
        styles.placeDot,
        { backgroundColor: colors[CATEGORY_APPEARANCE[place.category].tone] },
      ]}
    />
  );
};

export const PositionDot = () => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('map.yourPosition')}
      style={styles.halo}
    >
      <View style={styles.dot} />
    </View>
  );
};

export const MapLabel = ({ name, isWater }) => {
  const styles = useStyles();
  return (
    <Text
      variant="captionStrong"
      color={isWater ? 'blue' : 'muted'}
      numberOfLines={1}
      allowFontScaling={false}
      style={isWater ? styles.waterLabel : styles.areaLabel}
    >
      {name}
    </Text>
  );
};

const useStyles = createStyles(colors => ({
  touchTarget: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pin: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2.5,
    borderColor: colors.white,
    boxShadow: CARD_SHADOW,
  },
  selectedPin: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    borderWidth: 3,
    backgroundColor: colors.rose,
  },
  placeDot: {
    width: 10,
    height: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.white,
  },
  halo: {
    padding: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.shadow,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.white,
    backgroundColor: colors.blue,
  },
  areaLabel: { fontSize: 11, letterSpacing: 0.8, textTransform: 'uppercase' },
  waterLabel: { fontSize: 14, letterSpacing: 0.5 },
}));
