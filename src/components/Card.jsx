import {
  CARD_SHADOW,
  createStyles,
  RADIUS,
  SPACE,
  useColors,
} from '../constants/theme';
import { Column } from './Layout';

/** An outlined card, or a tinted one if `tone` is given. */
export const Card = ({ tone, gap = 'sm', style, ...props }) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Column
      gap={gap}
      style={[
        styles.card,
        tone ? { backgroundColor: colors[`${tone}Tint`] } : styles.outlined,
        style,
      ]}
      {...props}
    />
  );
};

/** A large card with a shadow and no padding, for content that starts with a picture. */
export const RaisedCard = ({ style, ...props }) => {
  const styles = useStyles();
  return <Column style={[styles.raised, style]} {...props} />;
};

const useStyles = createStyles(colors => ({
  card: { padding: SPACE.lg, borderRadius: RADIUS.md },
  raised: {
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
