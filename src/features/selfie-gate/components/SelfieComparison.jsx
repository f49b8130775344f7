import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MemberPhoto } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACE,
} from '../../../constants/theme';
import { formatDayAndTime } from '../../../i18n/formatDates';
import { PictureFrame } from './GateLayout';
import { SelfieImage } from './SelfieImage';

/** The selfie with the profile photo inset. Pressing the inset swaps the two. */
export const SelfieComparison = ({ member, selfie }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSwapped, setIsSwapped] = useState(false);

  const selfiePicture = {
    image: (
      <SelfieImage
        uri={selfie.dataUri}
        label={t('gate.review.image', { name: member.displayName })}
      />
    ),
    icon: 'camera',
    badgeLabel: t('gate.review.taken', {
      time: formatDayAndTime(selfie.takenAt),
    }),
    insetLabel: t('gate.review.selfie'),
  };
  const profilePicture = {
    image: <MemberPhoto member={member} initialSize={40} />,
    icon: 'person',
    badgeLabel: t('gate.review.profile'),
    insetLabel: t('gate.review.profile'),
  };
  const [main, inset] = isSwapped
    ? [profilePicture, selfiePicture]
    : [selfiePicture, profilePicture];

  return (
    <PictureFrame
      badge={<Badge tone="overlay" icon={main.icon} label={main.badgeLabel} />}
    >
      {main.image}
      <Touchable
        accessibilityHint={t('gate.review.swapHint')}
        onPress={() => setIsSwapped(!isSwapped)}
        style={styles.inset}
      >
        <View style={styles.insetImage}>{inset.image}</View>
        <Text variant="caption" color="muted">
          {inset.insetLabel}
        </Text>
      </Touchable>
    </PictureFrame>
  );
};

const useStyles = createStyles(colors => ({
  inset: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    padding: 6,
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  insetImage: {
    width: 92,
    height: 92,
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
}));
