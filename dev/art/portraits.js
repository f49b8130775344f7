import { drawAccessories, drawEars, drawFace } from './portrait/face.js';
import { HAIR_STYLES } from './portrait/hair.js';
import { BACKGROUND_COLORS, LOOKS, TOP_COLORS } from './portrait/looks.js';
import { drawTorso, TOP_STYLE_NAMES } from './portrait/torso.js';
import {
  applyOpacity,
  applyTransform,
  createDocument,
  drawCircle,
  drawRect,
} from './svg.js';

export const PORTRAIT_COUNT = LOOKS.length;

const VIEWPORT = { width: 960, height: 960, viewBox: '0 0 480 480' };

/** Returns the element half of `values.length` after `value`, wrapping around. */
const getOppositeValue = (values, value) =>
  values[
    (values.indexOf(value) + Math.floor(values.length / 2)) % values.length
  ];

const createSelfieLook = look => ({
  ...look,
  topStyle: getOppositeValue(TOP_STYLE_NAMES, look.topStyle),
  topColor: getOppositeValue(Object.values(TOP_COLORS), look.topColor),
  backgroundColor: getOppositeValue(
    Object.values(BACKGROUND_COLORS),
    look.backgroundColor,
  ),
});

const getSelfieTransform = portraitIndex => {
  const tiltDegrees = portraitIndex % 2 === 0 ? -7 : 7;
  return `translate(240 246) rotate(${tiltDegrees}) scale(1.08) translate(-240 -240)`;
};

const drawFigure = look => {
  const { drawBack, drawFront } = HAIR_STYLES[look.hairStyle];
  return [
    drawBack(look.hair),
    drawTorso(look),
    drawEars(look),
    drawFace(look),
    drawFront(look.hair),
    drawAccessories(look),
  ];
};

/**
 * Returns a square SVG portrait. `portraitIndex` selects a row of the table in
 * portrait/looks.js. `isSelfie` draws the same woman tilted, with a different
 * top and background.
 */
export const drawPortrait = (portraitIndex, { isSelfie = false } = {}) => {
  const profileLook = LOOKS[portraitIndex];
  if (!profileLook) {
    throw new RangeError(
      `portraitIndex must be an integer from 0 to ${PORTRAIT_COUNT - 1}, received ${portraitIndex}`,
    );
  }
  const look = isSelfie ? createSelfieLook(profileLook) : profileLook;
  const figure = drawFigure(look);
  return createDocument(VIEWPORT, [
    drawRect(0, 0, 480, 480, look.backgroundColor),
    applyOpacity(0.4, drawCircle(isSelfie ? 70 : 410, 96, 124, '#FFFFFF')),
    isSelfie
      ? applyTransform(getSelfieTransform(portraitIndex), figure)
      : figure,
  ]);
};
