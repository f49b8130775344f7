import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { useAccount } from '../../../services/session';

const AVATAR_SIZE = 84;

/** The start of every chat, with the note on meeting in public. */
export const ChatIntro = ({ member }) => {
  const { t } = useTranslation();
  const ownProfile = useAccount()?.profile;
  return (
    <Column gap="lg" style={styles.intro}>
      <Row justify="center">
        {ownProfile && <Avatar member={ownProfile} size={AVATAR_SIZE} />}
        <View style={styles.overlap}>
          <Avatar member={member} size={AVATAR_SIZE} />
        </View>
      </Row>
      <Text role="heading" variant="heading" align="center">
        {t('chat.intro.title', { name: member.displayName })}
      </Text>
      <Card tone="primary" gap="xs">
        <Row>
          <Icon name="cafe" size={18} />
          <Text variant="subheading" color="primary" style={styles.noteTitle}>
            {t('chat.intro.noteTitle')}
          </Text>
        </Row>
        <Text>{t('chat.intro.note')}</Text>
      </Card>
    </Column>
  );
};

const styles = StyleSheet.create({
  intro: { paddingTop: SPACE.xl, paddingBottom: SPACE.md },
  overlap: { marginLeft: -SPACE.xl },
  noteTitle: { flexShrink: 1 },
});
