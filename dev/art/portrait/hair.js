import {
  applyTransform,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  mapRange,
  strokePath,
} from '../svg.js';
import { addReflection } from './symmetry.js';

const HAIR_TIE_COLOR = '#F2B93F';

const drawCrown = ({ base }) =>
  fillPath('M164 232c-22-74 6-134 76-134s98 60 76 134z', base);

const drawSidePart = ({ base, highlight }) => [
  fillPath(
    'M167 222c-14-76 18-114 73-114s87 38 73 114q-8-10-10-30q-22-14-33-42q-32 34-90 42q-4 20-13 30z',
    base,
  ),
  strokePath('M256 126q-26 30-66 42M284 134q16 14 22 36', highlight, 3.5),
];

const drawCenterPart = ({ base, highlight }) =>
  addReflection([
    fillPath('M242 108c-60 0-88 40-75 116q9-10 12-32q44-12 63-50z', base),
    strokePath('M226 124q-30 14-44 46', highlight, 3.5),
  ]);

const drawHairline = ({ base }) =>
  fillPath(
    'M167 220c-14-76 18-112 73-112s87 36 73 112q-8-8-10-28q-10-40-63-40t-63 40q-2 20-10 28z',
    base,
  );

const drawFringe = ({ base, highlight }) => [
  fillPath(
    'M162 250c-16-96 18-142 78-142s94 46 78 142h-12q2-38-6-64q-16-4-34-4l-4-18l-4 17q-42-2-78 5q-8 26-6 64z',
    base,
  ),
  strokePath(
    'M212 126q-14 16-17 40M234 124q-6 16-6 38M274 128q12 14 15 36',
    highlight,
    3.5,
  ),
];

const drawBob = ({ base }) =>
  fillPath(
    'M240 96c-66 0-94 48-94 112q0 34-5 64q-2 44 50 46h98q52-2 50-46q-5-30-5-64c0-64-28-112-94-112z',
    base,
  );

const drawLongHair = ({ base }) =>
  fillPath(
    'M240 96c-66 0-92 48-92 112q0 80-14 170h212q-14-90-14-170c0-64-26-112-92-112z',
    base,
  );

const drawStraightStrands = ({ base, highlight }) =>
  addReflection([
    fillPath('M148 244h24q6 26 22 44q8 84-26 142q-34-16-34-52z', base),
    strokePath('M166 296q6 56-4 102', highlight, 3.5),
  ]);

/** Draws a filled ellipse centred on (240, y), outlined with overlapping curls. */
const drawCurls = (
  { base, highlight },
  { y, radiusX, radiusY, curlRadius },
) => {
  const curlCount = 20;
  const centers = mapRange(curlCount, index => {
    const angle = (index / curlCount) * 2 * Math.PI;
    return [
      Math.round(240 + radiusX * Math.sin(angle)),
      Math.round(y + radiusY * Math.cos(angle)),
    ];
  });
  const arcRadius = curlRadius / 3;
  return [
    drawEllipse(240, y, radiusX, radiusY, base),
    centers.map(center => drawCircle(...center, curlRadius, base)),
    centers.map(([curlX, curlY], index) =>
      applyTransform(
        `translate(${curlX} ${curlY}) rotate(${index * 70})`,
        strokePath(
          `M${-arcRadius} 0A${arcRadius} ${arcRadius} 0 0 1 ${arcRadius} 0`,
          highlight,
          2.6,
        ),
      ),
    ),
  ];
};

const drawBraid = ({ base, highlight }) => [
  fillPath('M300 240h18q8 30 2 56h-36z', base),
  fillPath('M306 424q-14 24 4 42q18-20 6-42z', base),
  mapRange(7, index =>
    applyTransform(`translate(${301 + index * 1.5} ${292 + index * 20})`, [
      drawEllipse(0, 0, 22 - index, 17, base),
      strokePath('M-11-8q3 10 12 14M11-10q-2 6-7 9', highlight, 3),
    ]),
  ),
  drawRect(299, 424, 23, 8, '#CC2A52', 4),
];

const BOX_BRAID_PATHS = [
  'M236 104C160 100 140 180 140 250S128 350 128 396',
  'M236 116C172 116 153 180 153 250S144 360 144 416',
  'M236 129C184 132 165 180 165 240S160 370 160 430',
  'M236 142C198 150 176 180 172 226S180 350 176 420',
];

const drawBoxBraid = (pathData, { base, highlight }) => [
  strokePath(pathData, base, 14),
  `<path d="${pathData}" fill="none" stroke="${highlight}" stroke-width="7" stroke-dasharray="3 7"/>`,
];

/**
 * `drawBack` paints behind the torso and `drawFront` over the face. Both take a
 * look's `hair` colours.
 */
export const HAIR_STYLES = {
  bob: { drawBack: drawBob, drawFront: drawSidePart },
  fringedBob: { drawBack: drawBob, drawFront: drawFringe },
  long: {
    drawBack: drawLongHair,
    drawFront: hair => [drawStraightStrands(hair), drawCenterPart(hair)],
  },
  fringe: {
    drawBack: drawLongHair,
    drawFront: hair => [drawStraightStrands(hair), drawFringe(hair)],
  },
  waves: {
    drawBack: ({ base }) =>
      addReflection(
        fillPath(
          'M242 94c-60 0-88 34-92 80c-2 26-20 38-16 64s-20 40-12 72q6 20 4 60h116z',
          base,
        ),
      ),
    drawFront: hair => [
      addReflection([
        fillPath(
          'M150 250h22c4 26 26 40 20 70s10 44-2 68q-12 24-42 24q8-12-8-18q-26-14-14-50z',
          hair.base,
        ),
        strokePath(
          'M152 246c-2 26-14 34-8 60s-6 42 4 62M170 296c8 26-6 34 2 58q6 18-2 34',
          hair.highlight,
          3.5,
        ),
      ]),
      drawSidePart(hair),
    ],
  },
  afro: {
    drawBack: hair =>
      drawCurls(hair, { y: 186, radiusX: 98, radiusY: 94, curlRadius: 27 }),
    drawFront: drawHairline,
  },
  curls: {
    drawBack: hair => [
      drawCurls(hair, { y: 280, radiusX: 100, radiusY: 72, curlRadius: 24 }),
      drawCurls(hair, { y: 204, radiusX: 88, radiusY: 92, curlRadius: 24 }),
    ],
    drawFront: hair => [
      drawHairline(hair),
      [
        [178, 178],
        [196, 158],
        [222, 148],
        [274, 150],
        [298, 172],
      ].map(([x, y]) => [
        drawCircle(x, y, 18, hair.base),
        strokePath(`M${x - 8} ${y}a8 8 0 0 0 15 3`, hair.highlight, 2.6),
      ]),
    ],
  },
  puff: {
    drawBack: hair => [
      drawCurls(hair, { y: 102, radiusX: 50, radiusY: 28, curlRadius: 15 }),
      drawCrown(hair),
    ],
    drawFront: hair => [
      drawHairline(hair),
      fillPath(
        'M160 176q16-62 80-62t80 62l-6 14q-16-54-74-54t-74 54z',
        HAIR_TIE_COLOR,
      ),
    ],
  },
  bun: {
    drawBack: hair => [
      drawEllipse(240, 90, 38, 30, hair.base),
      strokePath('M218 86q12-18 36-12', hair.highlight, 3.5),
      drawEllipse(240, 102, 30, 10, HAIR_TIE_COLOR),
      drawCrown(hair),
    ],
    drawFront: drawCenterPart,
  },
  ponytail: {
    drawBack: hair => [
      fillPath(
        'M276 106c44-34 88 6 82 70c-4 50 22 96-24 156q2-26-14-50q-14-30-10-72z',
        hair.base,
      ),
      strokePath('M322 116c26 28 8 70 18 116q4 24 0 48', hair.highlight, 3.5),
      drawCircle(294, 120, 17, HAIR_TIE_COLOR),
      drawCrown(hair),
    ],
    drawFront: drawSidePart,
  },
  pixie: {
    drawBack: drawCrown,
    drawFront: ({ base, highlight }) => [
      fillPath(
        'M168 220q-22-40-12-72q4-34 40-48q44-22 84 2q58 18 32 118q-12-20-14-44q-12-6-18-20q-16 20-48 24l8-12q-28 16-60 16q-2 22-12 36z',
        base,
      ),
      strokePath(
        'M268 118q-34 2-80 44M268 134q-10 14-28 20M236 106q-36 4-60 34M292 130q14 14 16 36',
        highlight,
        3.5,
      ),
    ],
  },
  sideBraid: {
    drawBack: hair => [
      drawCrown(hair),
      fillPath('M166 220h152v70H200q-30-20-34-70z', hair.base),
    ],
    drawFront: hair => [drawBraid(hair), drawSidePart(hair)],
  },
  boxBraids: {
    drawBack: drawLongHair,
    drawFront: hair => [
      drawHairline(hair),
      addReflection(
        BOX_BRAID_PATHS.map(pathData => drawBoxBraid(pathData, hair)),
      ),
    ],
  },
  hijab: {
    drawBack: drawCrown,
    drawFront: ({ base, highlight }) => [
      fillPath('M172 196l12-62h112l12 62q-24-30-68-30t-68 30z', '#FFF6EC'),
      // The second subpath winds in reverse and cuts out the face opening.
      fillPath(
        'M240 94c-64 0-92 50-92 116q0 60 20 102q-4 20-22 44q22 72 108 82q66-22 80-82q-18-24-22-44q20-42 20-102c0-66-28-116-92-116zM240 146c40 4 66 34 66 70c0 48-34 85-66 85s-66-37-66-85c0-36 26-66 66-70z',
        base,
      ),
      strokePath(
        'M314 262q-22 68-106 66M310 322q-44 50-128 20M312 358q-50 50-128 18M166 186q12-56 66-70',
        highlight,
        4,
      ),
    ],
  },
};
