import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACE } from '../../../constants/theme';
import { onReconnect } from '../../../services/connectivity';
import { ChatImage } from './ChatImage';

const WIDTH = 220;
const MIN_HEIGHT = 120;
const MAX_HEIGHT = 290;

/** Its height is known before the image loads, so the list does not shift. */
export const MessagePhoto = ({ image, label, onPress, style }) => {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);
  const scaledHeight = Math.round((WIDTH * image.height) / image.width);
  const height = Math.min(Math.max(scaledHeight, MIN_HEIGHT), MAX_HEIGHT);

  useEffect(() => onReconnect(() => setHasFailed(false)), []);

  return (
    <Touchable
      aria-label={hasFailed ? t('chat.message.photoFailed') : label}
      onPress={hasFailed ? () => setHasFailed(false) : onPress}
      style={[style, styles.photo, { height }]}
    >
      <Icon
        name={hasFailed ? 'refresh' : 'image-outline'}
        size={28}
        color="muted"
      />
      {hasFailed ? (
        <Text variant="caption" color="muted" align="center">
          {t('chat.message.photoFailed')}
        </Text>
      ) : (
        <ChatImage
          image={image}
          onError={() => setHasFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  photo: {
    width: WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
});
