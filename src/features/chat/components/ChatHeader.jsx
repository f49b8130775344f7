import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { HeaderBar } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { BackButton, IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, SPACE } from '../../../constants/theme';
import { showMemberMenu } from '../../safety/memberActions';

export const ChatHeader = ({ connection: { id: connectionId, member } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <HeaderBar style={styles.bar}>
      <BackButton />
      <Touchable
        aria-label={t('chat.viewProfile', { name: member.displayName })}
        onPress={() => navigation.navigate('Member', { memberId: member.id })}
        style={styles.member}
      >
        <Avatar member={member} />
        <Column fill>
          <Text variant="subheading" numberOfLines={1}>
            {member.displayName}
          </Text>
          <Row gap="xs">
            <Icon name="shield-checkmark" size={14} color="success" />
            <Text
              variant="caption"
              color="success"
              numberOfLines={1}
              style={styles.status}
            >
              {t('chat.selfieConfirmed')}
            </Text>
          </Row>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-vertical"
        label={t('common.more')}
        onPress={() =>
          showMemberMenu({ navigation, member, connectionId, source: 'chat' })
        }
      />
    </HeaderBar>
  );
};

const useStyles = createStyles(colors => ({
  bar: {
    gap: SPACE.xs,
    marginBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  member: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    marginLeft: SPACE.xs,
  },
  status: { flexShrink: 1 },
}));
