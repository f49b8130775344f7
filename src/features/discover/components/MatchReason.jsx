import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDays } from '../../../../common/dates';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { formatDateRange } from '../../../i18n/formatDates';

const ReasonRow = ({ icon, title, detail }) => (
  <Row align="flex-start">
    <Icon name={icon} />
    <View style={styles.lines}>
      <Text variant="subheading" style={styles.title}>
        {title}
      </Text>
      {detail && <Text color="muted">{detail}</Text>}
    </View>
  </Row>
);

/** The two cities of a swap, or the city and shared days of a same-destination match. */
export const MatchReason = ({ match }) => {
  const { t } = useTranslation();
  const { kind, city, startDate, endDate, viewerCity, memberCity } = match;
  return kind === 'swap' ? (
    <ReasonRow
      icon="swap-horizontal"
      title={t('discover.swapCities', {
        viewerCity: viewerCity.name,
        memberCity: memberCity.name,
      })}
    />
  ) : (
    <ReasonRow
      icon="calendar-outline"
      title={t('discover.sharedDates', {
        city: city.name,
        dates: formatDateRange(startDate, endDate),
      })}
      detail={t('discover.sharedDayCount', {
        count: countDays(startDate, endDate),
      })}
    />
  );
};

const styles = StyleSheet.create({
  lines: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  title: { flexShrink: 1, fontSize: 15 },
});
