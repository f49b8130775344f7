import { createStyles, RADIUS, SPACE, useColors } from '../constants/theme';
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

const useStyles = createStyles(colors => ({
  card: { padding: SPACE.lg, borderRadius: RADIUS.md },
  outlined: {
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
}));
