import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  MAX_GATE_IDLE_DAYS,
  SELFIE_RETENTION_DAYS,
} from '../../../../common/schemas/connections';
import { MemberPhoto } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACE,
} from '../../../constants/theme';
import { useAccount } from '../../../services/session';
import { GateLayout, PictureFrame, StageCaption } from './GateLayout';
import { OwnPhotoPrompt } from './OwnPhotoPrompt';

const MemberProgress = ({ member, isDone, style }) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.card, style]}>
      <View style={styles.photo}>
        <MemberPhoto member={member} imageSize="small" initialSize={48} />
      </View>
      <Icon
        name={isDone ? 'checkmark-circle' : 'time'}
        color={isDone ? 'success' : 'notice'}
        size={28}
      />
    </View>
  );
};

export const WaitingStage = ({ connection }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const account = useAccount();
  const { member, gate } = connection;
  return (
    <GateLayout
      connection={connection}
      footer={
        <Button
          variant="soft"
          label={t('gate.backToChats')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Chats' })}
        />
      }
    >
      <PictureFrame>
        <Row gap="xs">
          <MemberProgress
            member={account.profile}
            isDone
            style={styles.ownCard}
          />
          <MemberProgress member={member} style={styles.otherCard} />
        </Row>
      </PictureFrame>
      <StageCaption
        title={t(`gate.${gate.stage}.title`, { name: member.displayName })}
        message={t(`gate.${gate.stage}.message`)}
      />
      <OwnPhotoPrompt />
      <Notice
        tone="success"
        icon="shield-checkmark-outline"
        message={t('gate.retention', {
          days: SELFIE_RETENTION_DAYS,
          idleDays: MAX_GATE_IDLE_DAYS,
        })}
      />
    </GateLayout>
  );
};

const useStyles = createStyles(colors => ({
  card: {
    padding: 6,
    alignItems: 'center',
    gap: 6,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  photo: {
    width: 108,
    height: 132,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  ownCard: { marginBottom: SPACE.lg, transform: [{ rotate: '-7deg' }] },
  otherCard: { marginTop: SPACE.lg, transform: [{ rotate: '7deg' }] },
}));
