import { Image, View } from 'react-native';
import { createStyles } from '../../../constants/theme';
import { PERSONALITY_PICTURES } from '../appearance';

/** The square picture of `personalityType`, under `children`. `style` sets its width. */
export const PersonalityPicture = ({ personalityType, style, children }) => {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Image
        source={PERSONALITY_PICTURES[personalityType]}
        style={styles.image}
      />
      {children}
    </View>
  );
};

const useStyles = createStyles(colors => ({
  frame: { aspectRatio: 1, overflow: 'hidden', backgroundColor: colors.plum },
  image: { position: 'absolute', width: '100%', height: '100%' },
}));
