import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { CityCover } from '../../../components/CityCover';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { RemoteImage } from '../../../components/RemoteImage';
import { ResourceState } from '../../../components/ResourceState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { useAction } from '../../../components/useAction';
import { RADIUS, SPACE } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/formatText';
import { AuthorRow } from '../components/AuthorRow';
import { PostcardMenuButton } from '../components/PostcardMenuButton';
import { RenderFrame } from '../components/RenderFrame';
import { TipList } from '../components/TipList';
import { formatPostcardLabel } from '../formatPostcard';
import { sharePostcard } from '../store/postcardActions';
import { usePostcard } from '../store/usePostcards';

const AuthorButtons = ({ postcard, navigation }) => {
  const { t } = useTranslation();
  const [share, isSharing] = useAction(() => sharePostcard(postcard));
  return (
    <ButtonPair
      secondary={{
        icon: 'create-outline',
        label: t('common.edit'),
        requiresConnection: true,
        onPress: () => navigation.navigate('PostcardForm', { postcard }),
      }}
      primary={{
        icon: 'share-outline',
        label: t('postcards.share'),
        isLoading: isSharing,
        requiresConnection: true,
        onPress: share,
      }}
    />
  );
};

const PostcardContent = ({ postcard, navigation }) => {
  const { t } = useTranslation();
  const { aspectRatio, caption, city, renderUrl, tips } = postcard;
  return (
    <>
      <Column gap="xs">
        <AuthorRow postcard={postcard} />
        <RenderFrame aspectRatio={aspectRatio} caption={caption}>
          {/* The feed's cached size shows while the full one loads, and offline. */}
          <RemoteImage imageUrl={renderUrl} style={StyleSheet.absoluteFill} />
          <RemoteImage
            imageUrl={renderUrl}
            size="full"
            label={joinDetails(formatPostcardLabel(postcard), caption)}
            style={StyleSheet.absoluteFill}
          />
        </RenderFrame>
      </Column>
      {tips.length > 0 && (
        <Column gap="md">
          <SectionTitle title={t('postcards.tips')} />
          <TipList tips={tips} />
        </Column>
      )}
      {city.featured && (
        <Card style={styles.guideCard}>
          <ListRow
            leading={
              <CityCover city={city} size="small" style={styles.cover} />
            }
            title={t('postcards.guideTitle', { city: city.name })}
            subtitle={t('postcards.guideSubtitle')}
            onPress={() => navigation.navigate('City', { cityId: city.id })}
          />
        </Card>
      )}
    </>
  );
};

export const Postcard = ({ navigation, route }) => {
  const { t } = useTranslation();
  const resource = usePostcard(route.params.postcardId);
  const postcard = resource.data;
  return (
    <Screen
      header={
        <Header title={t('postcards.pageTitle')}>
          {postcard && (
            <PostcardMenuButton
              postcard={postcard}
              onDeleted={() => navigation.isFocused() && navigation.goBack()}
            />
          )}
        </Header>
      }
      footer={
        postcard?.isOwn && (
          <AuthorButtons postcard={postcard} navigation={navigation} />
        )
      }
    >
      <ScrollContent onRefresh={resource.refresh}>
        {postcard ? (
          <PostcardContent postcard={postcard} navigation={navigation} />
        ) : (
          <ResourceState resource={resource} />
        )}
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  guideCard: { paddingVertical: SPACE.xs, paddingHorizontal: SPACE.md },
  cover: { width: 56, height: 56, borderRadius: RADIUS.sm },
});
