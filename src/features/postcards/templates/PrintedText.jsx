import { useState } from 'react';
import { Text } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { layOutCaption, LINE_HEIGHT_RATIO, MAX_CAPTION_HEIGHT } from './layout';
import { createScaledStyles, useScale } from './scale';

const SHRINK_FACTOR = 0.9;
const MIN_FONT_SIZE = 1;

const ShrinkingText = ({
  text,
  fontSize: initialFontSize,
  maxLineCount = 1,
  maxHeight,
  style,
}) => {
  const scale = useScale();
  const [fontSize, setFontSize] = useState(initialFontSize);
  const lineHeight = fontSize * LINE_HEIGHT_RATIO;
  // The extra half line absorbs rounding to whole pixels.
  const heightLimit = maxHeight ?? (maxLineCount + 0.5) * lineHeight;

  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height / scale > heightLimit && fontSize > MIN_FONT_SIZE)
      setFontSize(fontSize * SHRINK_FACTOR);
  };

  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      onLayout={handleLayout}
      style={[
        style,
        { fontSize: fontSize * scale, lineHeight: lineHeight * scale },
      ]}
    >
      {text}
    </Text>
  );
};

/**
 * Text that is never cut: it shrinks from `fontSize` until it fits `maxHeight`, or else `maxLineCount`.
 * Sizes are in design units. New text starts again at `fontSize`.
 */
export const PrintedText = props => (
  <ShrinkingText key={`${props.fontSize} ${props.text}`} {...props} />
);

/** `width` is the space that the template gives the caption, in design units. */
export const Caption = ({ caption, width, style }) => {
  const styles = useStyles();
  const { text, fontSize } = layOutCaption(caption, width);
  return text ? (
    <PrintedText
      text={text}
      fontSize={fontSize}
      maxHeight={MAX_CAPTION_HEIGHT}
      style={[styles.caption, style]}
    />
  ) : null;
};

const useStyles = createScaledStyles({
  // Caveat's slanted glyphs overhang their box, which a phone clips without the padding.
  caption: { fontFamily: FONTS.handwriting, paddingHorizontal: 4 },
});
