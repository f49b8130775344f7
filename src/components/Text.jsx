import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import {
  buildTokenStyles,
  createStyles,
  TEXT_STYLES,
} from '../constants/theme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of TEXT_STYLES and `color` is a color token. */
export const Text = memo(
  ({ variant = 'body', color = 'ink', align, style, ...props }) => {
    const colorStyles = useColorStyles();
    return (
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          TEXT_STYLES[variant],
          colorStyles[color],
          align && { textAlign: align },
          style,
        ]}
        {...props}
      />
    );
  },
);

const useColorStyles = createStyles(colors =>
  buildTokenStyles('color', colors),
);
