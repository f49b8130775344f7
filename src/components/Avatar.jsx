import { StyleSheet, View } from 'react-native';
import { createStyles, RADIUS } from '../constants/theme';
import { Gradient } from './Gradient';
import { RemoteImage } from './RemoteImage';
import { Text } from './Text';

/** Fills its parent with the member's photo, over her initial on a gradient. */
export const MemberPhoto = ({
  member,
  imageSize = 'medium',
  initialSize = 96,
}) => {
  const styles = useStyles();
  const [initial = ''] = Array.from(member.displayName);
  return (
    <Gradient aria-hidden style={styles.photo}>
      <Text
        variant="title"
        color="white"
        allowFontScaling={false}
        style={{ fontSize: initialSize, lineHeight: initialSize * 1.3 }}
      >
        {initial.toUpperCase()}
      </Text>
      {member.photoUrl && (
        <RemoteImage
          imageUrl={member.photoUrl}
          size={imageSize}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Gradient>
  );
};

export const Avatar = ({ member, size = 48 }) => {
  const styles = useStyles();
  return (
    <Gradient style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.gap}>
        <View style={styles.clip}>
          <MemberPhoto
            member={member}
            imageSize="small"
            initialSize={size * 0.38}
          />
        </View>
      </View>
    </Gradient>
  );
};

const useStyles = createStyles(colors => ({
  photo: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { padding: 2, borderRadius: RADIUS.pill, overflow: 'hidden' },
  gap: {
    flex: 1,
    padding: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  clip: { flex: 1, borderRadius: RADIUS.pill, overflow: 'hidden' },
}));
