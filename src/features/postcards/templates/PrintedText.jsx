import { useState } from 'react';
import { Text } from 'react-native';
import { FONTS } from '../../../constants/theme';
import { layOutCaption, LINE_HEIGHT_RATIO, MAX_CAPTION_HEIGHT } from './layout';
import { createScaledStyles, useScale } from './scale';

const SHRINK_FACTOR = 0.88;
// Layout rounds to whole pixels.
const HEIGHT_TOLERANCE = 2;

const ShrinkingText = ({ initialSize, maxHeight, style, children }) => {
  const [fontSize, setFontSize] = useState(initialSize);
  const handleLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height > maxHeight + HEIGHT_TOLERANCE && fontSize > 1)
      setFontSize(fontSize * SHRINK_FACTOR);
  };
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      onLayout={handleLayout}
      style={[style, { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }]}
    >
      {children}
    </Text>
  );
};

/** Text that is never cut: it shrinks until it fits `maxHeight`, by default one line of `fontSize`. */
export const PrintedText = ({
  text,
  fontSize,
  maxHeight = fontSize * LINE_HEIGHT_RATIO,
  style,
}) => {
  const scale = useScale();
  return (
    <ShrinkingText
      key={`${scale} ${fontSize} ${text}`}
      initialSize={fontSize * scale}
      maxHeight={maxHeight * scale}
      style={style}
    >
      {text}
    </ShrinkingText>
  );
};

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
