import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MAX_MESSAGE_LENGTH,
  messageSchema,
} from '../../../../common/schemas/chat';
import { countCodePoints } from '../../../../common/text';
import { Gradient } from '../../../components/Gradient';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { showErrorToast } from '../../../components/Toast';
import { Touchable } from '../../../components/Touchable';
import { usePhotoPicker } from '../../../components/usePhotoPicker';
import { RADIUS, SIZE } from '../../../constants/theme';
import { formatValidationMessage, joinDetails } from '../../../i18n/formatText';
import { queueMessage } from '../store/outgoingMessages';
import { useDraft } from '../store/useDraft';
import { MessageInput } from './MessageInput';
import { PhotoPreview } from './PhotoPreview';

export const Composer = ({ connectionId }) => {
  const { t } = useTranslation();
  const [text, setText] = useDraft(connectionId);
  const [photo, setPhoto] = useState(null);
  const body = messageSchema.fields.body.cast(text);
  const length = countCodePoints(body);
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  const pickPhoto = usePhotoPicker(setPhoto);

  // The box clears at once so that she can type on, and is filled again if the phone cannot store it.
  const sendMessage = async () => {
    setText('');
    setPhoto(null);
    try {
      await queueMessage({ connectionId, body, photo });
    } catch (error) {
      setText(laterText => [text, laterText].filter(Boolean).join('\n'));
      setPhoto(laterPhoto => laterPhoto ?? photo);
      showErrorToast(error);
    }
  };

  return (
    <>
      {photo && <PhotoPreview photo={photo} onRemove={() => setPhoto(null)} />}
      {isTooLong && (
        <Text role="alert" variant="caption" color="error" align="center">
          {joinDetails(
            formatValidationMessage({
              code: 'tooLong',
              max: MAX_MESSAGE_LENGTH,
            }),
            t('common.counter', { length, max: MAX_MESSAGE_LENGTH }),
          )}
        </Text>
      )}
      <Row align="flex-end">
        <IconButton
          icon="image-outline"
          label={t('chat.composer.addPhoto')}
          onPress={pickPhoto}
        />
        <MessageInput
          value={text}
          onChangeText={setText}
          placeholder={t(
            photo ? 'chat.composer.caption' : 'chat.composer.message',
          )}
        />
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={isTooLong || (!body && !photo)}
          onPress={sendMessage}
          style={styles.sendButton}
        >
          <Gradient style={StyleSheet.absoluteFill} />
          <Icon name="send" size={18} color="white" />
        </Touchable>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  sendButton: {
    width: SIZE.iconButton,
    height: SIZE.iconButton,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
