import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Badge } from '../../../components/Badge';
import { RaisedCard } from '../../../components/Card';
import { CityCover } from '../../../components/CityCover';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import {
  createStyles,
  RADIUS,
  SPACE,
  useColors,
} from '../../../constants/theme';
import { formatDate } from '../../../i18n/formatDates';
import { joinDetails } from '../../../i18n/formatText';
import { DealActions } from './DealActions';

// Consecutive deals share their city's cover, so each shows a different part of it.
const COVER_CROPS = [
  { top: 0, bottom: 0, left: 0, right: 0 },
  { top: '-30%', bottom: '-70%', left: 0, right: '-60%' },
  { top: '-30%', bottom: '-70%', left: '-60%', right: 0 },
];

// iOS cannot draw a dashed border on one side of a view.
const DashedDivider = () => {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1={0}
        y1={1}
        x2="100%"
        y2={1}
        stroke={colors.line}
        strokeWidth={2}
        strokeDasharray="6 5"
      />
    </Svg>
  );
};

export const DealCard = ({ deal, index }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { city } = deal;
  return (
    <RaisedCard testID="deal-card">
      <View style={styles.picture}>
        <CityCover
          city={city}
          style={[styles.cover, COVER_CROPS[index % COVER_CROPS.length]]}
        />
        <View style={styles.discount}>
          <Text variant="subheading" color="rose">
            {deal.discountText}
          </Text>
        </View>
        <Badge
          tone="overlay"
          icon={city.hasTrip ? 'airplane' : 'location'}
          label={
            city.hasTrip ? t('deals.tripCity', { city: city.name }) : city.name
          }
          style={styles.cityBadge}
        />
      </View>
      <Column gap="xs" style={styles.section}>
        <Text role="heading" variant="subheading">
          {deal.title}
        </Text>
        <Text variant="caption" color="muted">
          {joinDetails(
            deal.provider,
            t('deals.validUntil', { date: formatDate(deal.validUntil) }),
          )}
        </Text>
      </Column>
      <DashedDivider />
      <Column gap="sm" style={styles.section}>
        <DealActions key={deal.id} deal={deal} />
      </Column>
    </RaisedCard>
  );
};

const useStyles = createStyles(colors => ({
  picture: {
    minHeight: 124,
    padding: SPACE.md,
    gap: SPACE.sm,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  cover: { position: 'absolute' },
  discount: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colors.white,
  },
  cityBadge: { alignSelf: 'flex-end' },
  section: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
}));
