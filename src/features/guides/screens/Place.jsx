import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import {
  CoverHeader,
  useHeaderCollapse,
} from '../../../components/CoverHeader';
import { CoverSheet } from '../../../components/CoverSheet';
import { Column, Row } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useAction } from '../../../components/useAction';
import { SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { useIsMember } from '../../../services/session';
import { PlaceMap } from '../../guide-map/components/PlaceMap';
import { TAG_ICONS } from '../appearance';
import { EditorTip } from '../components/EditorTip';
import { GuideCredits } from '../components/GuideCredits';
import { PlaceFacts } from '../components/PlaceFacts';
import { TravelButtons } from '../components/TravelButtons';
import { withGuide } from '../components/withGuide';
import { buildSaveAction, sharePlace } from '../placeActions';
import { findPlace } from '../store/useGuide';
import { usePlaceContext } from '../store/usePlaceFilters';

export const Place = withGuide(({ guide, place }) => {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const placeContext = usePlaceContext(guide);
  const [isCollapsed, scrollProps] = useHeaderCollapse(SPACE.xl);
  const [share] = useAction(() => sharePlace({ guide, place }));

  return (
    <Screen footer={<TravelButtons guide={guide} place={place} />}>
      <CoverHeader
        title={place.name}
        isCollapsed={isCollapsed}
        buttonVariant="floating"
        actions={[
          { icon: 'share-outline', label: t('place.share'), onPress: share },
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
      <ScrollView contentContainerStyle={styles.content} {...scrollProps}>
        <PlaceMap
          guide={guide}
          place={place}
          position={placeContext.position}
        />
        <CoverSheet gap="md">
          <Column>
            <Text role="heading" variant="heading" style={styles.name}>
              {place.name}
            </Text>
            <Text color="muted">
              {joinDetails(
                place.localName,
                t(`categories.${place.category}.name`),
                findPlace(guide, place.neighborhoodId)?.name,
              )}
            </Text>
          </Column>
          {place.tags.length > 0 && (
            <Row wrap>
              {place.tags.map(tag => (
                <Badge
                  key={tag}
                  tone="neutral"
                  icon={TAG_ICONS[tag]}
                  label={t(`tags.${tag}`)}
                />
              ))}
            </Row>
          )}
          <EditorTip tip={place.tip} />
          <PlaceFacts place={place} placeContext={placeContext} />
          <GuideCredits places={[place]} />
        </CoverSheet>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: SPACE.lg },
  name: { fontSize: 26, lineHeight: 32 },
});
