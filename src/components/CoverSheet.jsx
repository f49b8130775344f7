import { createStyles, RADIUS, SPACE } from '../constants/theme';
import { Column } from './Layout';

export const COVER_SHEET_OVERLAP = RADIUS.xl;

/** Content with rounded top corners that overlaps the full-width picture before it. */
export const CoverSheet = ({ gap = 'lg', style, ...props }) => {
  const styles = useStyles();
  return <Column gap={gap} style={[styles.sheet, style]} {...props} />;
};

const useStyles = createStyles(colors => ({
  sheet: {
    marginTop: -COVER_SHEET_OVERLAP,
    paddingTop: SPACE.gutter,
    paddingHorizontal: SPACE.gutter,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.background,
  },
}));
