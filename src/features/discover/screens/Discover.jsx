import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { CardSeparator, PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Segments } from '../../../components/Segments';
import { SPACE } from '../../../constants/theme';
import { useAccount } from '../../../services/session';
import { PostcardStrip } from '../../postcards/components/PostcardStrip';
import { QuizInvitation } from '../../quiz/components/PersonalityCard';
import { EmptySegment } from '../components/EmptySegment';
import { MatchCard } from '../components/MatchCard';
import { SEGMENTS, useMatchCards } from '../store/useMatchCards';

const [FIRST_SEGMENT] = SEGMENTS;

const renderCard = ({ item }) => <MatchCard card={item} />;

export const Discover = ({ navigation }) => {
  const { t } = useTranslation();
  const [segment, setSegment] = useState(FIRST_SEGMENT);
  // All segments reload together, so each is stored for offline use and shows a block or a request.
  const cardsBySegment = {
    swaps: useMatchCards('swaps'),
    sameDestination: useMatchCards('sameDestination'),
    followed: useMatchCards('followed'),
  };
  const resource = cardsBySegment[segment];
  const hasQuizResult = Boolean(useAccount()?.profile.personalityType);

  return (
    <Screen
      offlineMessage={resource.data && t('discover.offline')}
      header={
        <Header
          isRoot
          title={t('discover.title')}
          subtitle={t('discover.subtitle')}
        >
          <IconButton
            icon="airplane-outline"
            label={t('discover.plans')}
            onPress={() => navigation.navigate('Trips')}
          />
          <IconButton
            icon="images-outline"
            label={t('discover.postcards')}
            onPress={() => navigation.navigate('Postcards')}
          />
        </Header>
      }
    >
      <Segments
        options={SEGMENTS.map(value => ({
          value,
          label: t(`discover.segments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
        style={styles.segments}
      />
      <PagedList
        key={segment}
        resource={resource}
        renderItem={renderCard}
        ItemSeparatorComponent={CardSeparator}
        ListHeaderComponent={
          <>
            {!hasQuizResult && (
              <View style={styles.headerSection}>
                <QuizInvitation onPress={() => navigation.navigate('Quiz')} />
              </View>
            )}
            {segment === 'followed' && (
              <View style={styles.headerSection}>
                <PostcardStrip />
              </View>
            )}
          </>
        }
        emptyState={
          <EmptySegment
            segment={segment}
            onShowMatches={() => setSegment(FIRST_SEGMENT)}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  segments: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  headerSection: { marginBottom: SPACE.lg },
});
