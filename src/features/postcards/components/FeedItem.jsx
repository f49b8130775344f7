import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../../components/Layout';
import { RemoteImage } from '../../../components/RemoteImage';
import { TextButton } from '../../../components/SectionTitle';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { formatPostcardLabel } from '../formatPostcard';
import { AuthorRow } from './AuthorRow';
import { PostcardMenuButton } from './PostcardMenuButton';
import { RenderFrame } from './RenderFrame';
import { TipList } from './TipList';

const VISIBLE_TIP_COUNT = 2;

export const FeedItem = ({ postcard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, aspectRatio, caption, renderUrl, tips } = postcard;
  const hiddenTipCount = tips.length - VISIBLE_TIP_COUNT;
  const openPostcard = () =>
    navigation.navigate('Postcard', { postcardId: id });
  return (
    <Column testID="postcard" gap="xs">
      <AuthorRow
        postcard={postcard}
        trailing={
          <PostcardMenuButton
            key={id}
            postcard={postcard}
            variant="plain"
            color="muted"
          />
        }
      />
      <Touchable
        aria-label={formatPostcardLabel(postcard)}
        accessibilityHint={caption}
        onPress={openPostcard}
      >
        <RenderFrame aspectRatio={aspectRatio} caption={caption}>
          <RemoteImage
            key={renderUrl}
            imageUrl={renderUrl}
            style={StyleSheet.absoluteFill}
          />
        </RenderFrame>
      </Touchable>
      {tips.length > 0 && (
        <Column style={styles.tips}>
          <TipList tips={tips.slice(0, VISIBLE_TIP_COUNT)} />
          {hiddenTipCount > 0 && (
            <Column style={styles.moreTips}>
              <TextButton
                label={t('postcards.moreTips', { count: hiddenTipCount })}
                onPress={openPostcard}
              />
            </Column>
          )}
        </Column>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  tips: { paddingTop: SPACE.sm },
  moreTips: {
    alignSelf: 'flex-start',
    marginLeft: 36,
    marginBottom: -SPACE.sm,
  },
});
