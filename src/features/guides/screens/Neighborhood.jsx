import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { useIsMember } from '../../../services/session';
import { EditorTip } from '../components/EditorTip';
import { COVER_COLLAPSE_OFFSET, GuideCover } from '../components/GuideCover';
import { PlaceList } from '../components/PlaceList';
import { TravelButtons } from '../components/TravelButtons';
import { withGuide } from '../components/withGuide';
import { buildSaveAction } from '../placeActions';
import { usePlaceContext } from '../store/usePlaceFilters';

export const Neighborhood = withGuide(({ guide, place, navigation }) => {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const placeContext = usePlaceContext(guide);
  const [isCollapsed, scrollProps] = useHeaderCollapse(COVER_COLLAPSE_OFFSET);
  const venues = useMemo(
    () => guide.places.filter(venue => venue.neighborhoodId === place.id),
    [guide, place],
  );

  const header = (
    <>
      <GuideCover
        guide={guide}
        title={place.name}
        subtitle={joinDetails(
          place.localName,
          t(`categories.${place.category}.name`),
          guide.city.name,
        )}
      />
      <CoverSheet style={styles.sheet}>
        {place.character && <Text variant="lead">{place.character}</Text>}
        {place.goodFor?.length > 0 && (
          <Row wrap>
            <Text variant="label">{t('neighborhood.goodFor')}</Text>
            {place.goodFor.map(label => (
              <Badge key={label} tone="neutral" label={label} />
            ))}
          </Row>
        )}
        <EditorTip tip={place.tip} />
        {place.evening && (
          <Card tone="violet" gap="xs">
            <Row gap="xs">
              <Icon name="moon" size={14} color="violet" />
              <Text variant="captionStrong" color="violet">
                {t('neighborhood.evening')}
              </Text>
            </Row>
            <Text variant="lead">{place.evening}</Text>
          </Card>
        )}
        <ListRow
          icon={place.station ? 'subway-outline' : 'location-outline'}
          title={place.station ?? place.address}
          subtitle={
            place.station &&
            joinDetails(
              t('neighborhood.mainStation'),
              t('neighborhood.area', { address: place.address }),
            )
          }
        />
        <TravelButtons guide={guide} place={place} />
        {venues.length > 0 && (
          <SectionTitle
            title={t('neighborhood.places', {
              count: venues.length,
              name: place.name,
            })}
          />
        )}
      </CoverSheet>
    </>
  );

  return (
    <Screen>
      <CoverHeader
        title={place.name}
        isCollapsed={isCollapsed}
        actions={[
          {
            icon: 'map-outline',
            label: t('city.map'),
            onPress: () =>
              navigation.push('CityMap', {
                cityId: guide.city.id,
                placeId: place.id,
              }),
          },
          ...(isMember
            ? [
                buildSaveAction({
                  guide,
                  place,
                  isSaved: placeContext.savedPlaceIds.has(place.id),
                }),
              ]
            : []),
        ]}
      />
      <PlaceList
        places={venues}
        placeContext={placeContext}
        header={header}
        {...scrollProps}
      />
    </Screen>
  );
});

const styles = StyleSheet.create({ sheet: { paddingBottom: SPACE.md } });
