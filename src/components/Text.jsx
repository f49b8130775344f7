import { memo } from 'react';
import { Text as NativeText } from 'react-native';
import { TEXT_STYLES, useColors } from '../constants/theme';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of TEXT_STYLES and `color` is a color token. */
export const Text = memo(
  ({ variant = 'body', color = 'ink', align, style, ...props }) => {
    const colors = useColors();
    return (
      <NativeText
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[
          TEXT_STYLES[variant],
          { color: colors[color], textAlign: align },
          style,
        ]}
        {...props}
      />
    );
  },
);
