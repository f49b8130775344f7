import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDayNumber } from '../../../../common/schedule';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { useAction } from '../../../components/useAction';
import { joinDetails } from '../../../i18n/formatText';
import { formatDistance } from '../formatPlace';
import { copyAddress, openPlace } from '../placeActions';
import { findPlace } from '../store/useGuide';
import { OpeningStatus } from './OpeningStatus';
import { WeekHours } from './WeekHours';

export const PlaceFacts = ({
  place,
  placeContext: { guide, cityMinute, position },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isWeekOpen, setIsWeekOpen] = useState(false);
  const [copy] = useAction(() => copyAddress({ guide, place }));
  const { schedule, hoursSeen } = place;
  const neighborhood = findPlace(guide, place.neighborhoodId);
  return (
    <Column>
      <ListRow
        icon="location-outline"
        title={place.address}
        subtitle={joinDetails(
          place.localAddress,
          position &&
            t('place.away', { distance: formatDistance(position, place) }),
          t('place.tapToCopy'),
        )}
        trailing={null}
        onPress={copy}
      />
      <ListRow
        icon="time-outline"
        title={
          <OpeningStatus
            schedule={schedule}
            cityMinute={cityMinute}
            variant="subheading"
            color="ink"
          />
        }
        subtitle={
          schedule &&
          joinDetails(
            t(hoursSeen ? 'hours.listed' : 'hours.cityTime', {
              city: guide.city.name,
              year: hoursSeen,
            }),
            t(isWeekOpen ? 'hours.hideWeek' : 'hours.showWeek'),
          )
        }
        aria-expanded={schedule && isWeekOpen}
        trailing={null}
        onPress={schedule && (() => setIsWeekOpen(!isWeekOpen))}
      />
      {isWeekOpen && schedule && (
        <Card>
          <WeekHours schedule={schedule} today={getDayNumber(cityMinute)} />
        </Card>
      )}
      {place.station && (
        <ListRow
          icon="subway-outline"
          title={place.station}
          subtitle={t('place.nearestStation')}
        />
      )}
      {neighborhood && (
        <ListRow
          icon="map-outline"
          title={neighborhood.name}
          subtitle={t('place.aboutNeighborhood')}
          onPress={() => openPlace(navigation, { guide, place: neighborhood })}
        />
      )}
    </Column>
  );
};
