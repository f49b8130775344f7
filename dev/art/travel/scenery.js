/** Elements shared by the travel scenes, in a 480 x 480 coordinate system. */
import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  mapRange,
  positionGroup,
  strokePath,
} from '../svg.js';

const WALL_COLORS = ['#FFF4E6', '#F7B9C0', '#FFE0A0', '#9DBBE0', '#F29C88'];

export const getCyclicValue = (values, index) => values[index % values.length];

export const drawSky = (topColor, middleColor, horizonColor) => {
  // Derived from the colours so that scenes inlined in one page do not collide.
  const gradientId = `sky${topColor}${middleColor}${horizonColor}`.replaceAll(
    '#',
    '-',
  );
  return [
    `<defs><linearGradient id="${gradientId}" x2="0" y2="1">`,
    `<stop offset="0" stop-color="${topColor}"/>`,
    `<stop offset="0.32" stop-color="${middleColor}"/>`,
    `<stop offset="0.6" stop-color="${horizonColor}"/>`,
    '</linearGradient></defs>',
    drawRect(0, 0, 480, 480, `url(#${gradientId})`),
  ];
};

export const drawSun = (x, y, radius) => drawCircle(x, y, radius, '#FFF4D8');

export const drawCloud = (x, y, scale) =>
  applyOpacity(
    0.35,
    positionGroup(x, y, scale, [
      drawRect(0, 0, 70, 12, '#FFFFFF', 6),
      drawRect(18, -9, 36, 14, '#FFFFFF', 7),
    ]),
  );

export const drawRipples = (x, y) =>
  mapRange(5, index =>
    drawRect(
      x - 36 + (index % 2) * 18 + index * 3,
      y + index * 11,
      64 - index * 9,
      3,
      '#FFEFCB',
      1.5,
    ),
  );

export const drawArch = (x, y, width, height, fill) => {
  const radius = width / 2;
  return fillPath(
    `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`,
    fill,
  );
};

const drawHouse = (x, y, scale, wallColor) =>
  positionGroup(x, y, scale, [
    drawRect(0, 0, 52, 90, wallColor),
    applyOpacity(0.12, [
      drawRect(0, 0, 52, 4, '#5B1A4B'),
      drawRect(47, 0, 5, 90, '#5B1A4B'),
    ]),
    drawRect(34, -21, 6, 10, '#B8566A'),
    fillPath('M-3 0l9-14h40l9 14z', '#D4553F'),
    [10, 33, 56].map(windowY =>
      [7, 21, 35].map(windowX =>
        drawRect(windowX, windowY, 7, 12, '#5B3A6B', 1.5),
      ),
    ),
  ]);

/** Draws houses across the full width. `variant` shifts colours and heights. */
export const drawHouseRow = (y, scale, variant) => {
  const houseWidth = 52 * scale;
  return mapRange(Math.ceil(480 / houseWidth) + 1, index =>
    drawHouse(
      index * houseWidth - variant * 9,
      y + getCyclicValue([0, -12, 4, -6], index + variant) * scale,
      scale,
      getCyclicValue(WALL_COLORS, index + variant * 2),
    ),
  );
};

export const drawPine = (x, y, scale) =>
  positionGroup(
    x,
    y,
    scale,
    fillPath(
      'M0-70l13 24h-6l13 21h-8l14 21H3v8h-6v-8h-23l14-21h-8l13-21h-6z',
      '#27584E',
    ),
  );

export const drawPalm = (x, y, scale) =>
  positionGroup(x, y, scale, [
    fillPath('M-4 0q0-70 12-118h4Q3-70 5 0z', '#6B4040'),
    [1, -1].map(direction =>
      [-44, -6, 32].map((angle, index) =>
        applyTransform(
          `translate(10 -118) scale(${direction} 1) rotate(${angle})`,
          fillPath(
            'M0 0q26-24 54 8Q26-4 0 3z',
            getCyclicValue(['#2F6B58', '#448A6A'], index),
          ),
        ),
      ),
    ),
  ]);

export const drawSailboat = (x, y, scale) =>
  positionGroup(x, y, scale, [
    fillPath('M1-5v-46q20 22 24 46z', '#FFF8EE'),
    fillPath('M-2-5v-38l-20 38z', '#FFD9CF'),
    fillPath('M-25-2h52l-8 9h-37z', '#B83548'),
  ]);

export const drawFlower = (x, y, scale, petalColor) =>
  positionGroup(x, y, scale, [
    mapRange(5, index =>
      applyTransform(
        `rotate(${index * 72})`,
        drawEllipse(0, -7, 5, 7, petalColor),
      ),
    ),
    drawCircle(0, 0, 3, '#E8567E'),
  ]);

export const drawPottedPlant = (x, y, scale) =>
  positionGroup(x, y, scale, [
    [-50, -25, 0, 25, 50].map((angle, index) =>
      applyTransform(
        `translate(0 -16) rotate(${angle})`,
        drawEllipse(
          0,
          -17,
          5.5,
          17,
          getCyclicValue(['#2F6B58', '#4F8A70'], index),
        ),
      ),
    ),
    fillPath('M-12-20h24l-4 20h-16z', '#D4653F'),
  ]);

/**
 * Draws a cord across the full width, `sag` units lower at its midpoint.
 * `drawItem(index)` returns an item whose origin attaches to the cord.
 */
export const drawGarland = ({ y, sag, itemCount, scale }, drawItem) => [
  strokePath(`M0 ${y}q240 ${sag * 2} 480 0`, '#3A2248', 1.4),
  mapRange(itemCount, index => {
    const fraction = (index + 0.5) / itemCount;
    return positionGroup(
      480 * fraction,
      y + 4 * sag * fraction * (1 - fraction),
      scale,
      drawItem(index),
    );
  }),
];
