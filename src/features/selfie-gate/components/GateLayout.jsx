import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Header } from '../../../components/Header';
import { Column } from '../../../components/Layout';
import { Screen, ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACE } from '../../../constants/theme';
import { MemberMenuButton } from '../../connections/components/MemberMenuButton';
import { GateSteps } from './GateSteps';

export const GateLayout = ({
  connection: { member, gate },
  footer,
  children,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Screen
      offlineMessage={t('gate.offline')}
      header={
        <Header
          title={t('gate.title')}
          subtitle={t('gate.subtitle', { name: member.displayName })}
        >
          <MemberMenuButton member={member} />
        </Header>
      }
      footer={footer}
    >
      <ScrollContent gap="lg" contentStyle={styles.content}>
        <GateSteps gate={gate} />
        {children}
      </ScrollContent>
    </Screen>
  );
};

/** The rounded frame of the viewfinder or a picture. It takes the height that the screen has left. */
export const PictureFrame = ({ badge, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      {children}
      {badge && <View style={styles.badge}>{badge}</View>}
    </View>
  );
};

export const StageCaption = ({ title, message }) => (
  <Column gap="xs">
    <Text role="heading" variant="heading">
      {title}
    </Text>
    <Text color="muted">{message}</Text>
  </Column>
);

const useStyles = createStyles(colors => ({
  content: { paddingBottom: SPACE.xs },
  frame: {
    flexGrow: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    overflow: 'hidden',
    backgroundColor: colors.primaryTint,
  },
  badge: {
    position: 'absolute',
    top: SPACE.md,
    left: SPACE.md,
    right: SPACE.md,
  },
}));
