import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, MemberPhoto } from '../../../components/Avatar';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/theme';

export const AVATAR_SIZE = 96;

/** A large avatar. A tap enlarges the photo. */
export const ProfilePhoto = ({ member, style }) => {
  const { t } = useTranslation();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const avatar = <Avatar member={member} size={AVATAR_SIZE} />;
  if (!member.photoUrl) return <View style={style}>{avatar}</View>;
  return (
    <View style={style}>
      <Touchable
        aria-label={t('profile.enlargePhoto')}
        onPress={() => setIsEnlarged(true)}
      >
        {avatar}
      </Touchable>
      {isEnlarged && (
        <Sheet title={member.displayName} onClose={() => setIsEnlarged(false)}>
          <View style={styles.photo}>
            <MemberPhoto member={member} />
          </View>
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 5, borderRadius: RADIUS.lg, overflow: 'hidden' },
});
