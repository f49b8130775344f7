import { useTranslation } from 'react-i18next';
import { DAY_MINUTES, getDayIntervals } from '../../../../common/schedule';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatClock, formatDayName } from '../formatPlace';

/** The seven days of `schedule` from the day number `today`. */
export const WeekHours = ({ schedule, today }) => {
  const { t } = useTranslation();

  const formatInterval = ([start, end]) =>
    end - start === DAY_MINUTES
      ? t('hours.allDay')
      : t('hours.interval', {
          start: formatClock(start),
          end: formatClock(end),
        });

  const formatDay = dayNumber => {
    const intervals = getDayIntervals(schedule, dayNumber);
    if (!intervals) return t('hours.notListed');
    return intervals.map(formatInterval).join('\n') || t('hours.closed.label');
  };

  return (
    <Column gap="sm">
      {Array.from({ length: 7 }, (_item, dayOffset) => {
        const variant = dayOffset === 0 ? 'subheading' : 'body';
        return (
          <Row key={dayOffset} justify="space-between" align="flex-start">
            <Text variant={variant}>{formatDayName(today + dayOffset)}</Text>
            <Text variant={variant} align="right">
              {formatDay(today + dayOffset)}
            </Text>
          </Row>
        );
      })}
      <Text variant="caption" color="muted">
        {t(
          schedule.ignoresHolidays ? 'hours.holidaysDiffer' : 'hours.mayChange',
        )}
      </Text>
    </Column>
  );
};
