import {
  applyOpacity,
  applyTransform,
  drawCircle,
  drawEllipse,
  drawRect,
  fillPath,
  positionGroup,
  strokePath,
} from '../svg.js';
import {
  drawCloud,
  drawFlower,
  drawPalm,
  drawPine,
  drawRipples,
  drawSailboat,
  drawSky,
  drawSun,
  getCyclicValue,
} from './scenery.js';

const drawParasol = (x, y) =>
  applyTransform(`translate(${x} ${y}) rotate(-10)`, [
    strokePath('M0 0v-112', '#6B4040', 3.5),
    fillPath('M-66-72q14-38 66-38t66 38z', '#CC2A52'),
    fillPath('M-40-72q8-38 40-38t40 38z', '#FFF8EE'),
    fillPath('M-14-72q2-38 14-38t14 38z', '#CC2A52'),
  ]);

const drawTowelAndHat = (x, y) =>
  positionGroup(x, y, 1, [
    fillPath('M0 0h96l-20 28h-104z', '#7A2A83'),
    strokePath('M10 2l-24 24M82 2l-18 24', '#FFF4E6', 3),
    drawEllipse(34, 13, 21, 7, '#FFD980'),
    fillPath('M23 12a11 12 0 0 1 22 0z', '#FFE8B0'),
    strokePath('M24 12q10 4 20 0', '#CC2A52', 3),
  ]);

export const drawBeach = () => {
  const sea = [
    drawRect(0, 244, 480, 140, '#3FA3BC'),
    fillPath('M0 296q120-16 240 2t240-4v100H0z', '#6CC8C8'),
  ];
  const shore = [
    fillPath('M0 326q70-14 140 4t170 4t170 6v140H0z', '#FFFAF0'),
    fillPath('M0 338q70-16 140 2t170 6t170 4v130H0z', '#FADCA8'),
    fillPath('M0 430q200-24 480 14v36H0z', '#F0C890'),
  ];
  return [
    drawSky('#4AA8D0', '#A5DCDE', '#FFF0CC'),
    drawSun(268, 186, 44),
    drawCloud(320, 116, 1.1),
    drawCloud(150, 92, 0.9),
    sea,
    drawRipples(268, 252),
    drawSailboat(378, 262, 0.7),
    shore,
    drawPalm(104, 388, 1.8),
    drawPalm(44, 372, 1.15),
    drawTowelAndHat(226, 372),
    drawParasol(330, 386),
  ];
};

const drawCabin = (x, y) =>
  positionGroup(x, y, 1, [
    fillPath('M-18 0v-20l18-16l18 16V0z', '#C8404F'),
    strokePath('M-22-18l22-19l22 19', '#FFF4E6', 3.5),
    drawRect(-5, -16, 10, 16, '#FFE0A0'),
  ]);

export const drawMountains = () => {
  const distantRange = fillPath(
    'M0 230l70-66l70 60l200 10l66-72l74 70v80H0z',
    '#B49CD0',
  );
  const peaks = [
    fillPath('M50 310l104-128l30 26l72-100l170 202z', '#7B72B8'),
    fillPath('M256 108l170 202H286l-30-70l16-48z', '#5E589E'),
    fillPath(
      'M256 108l54 64l-24-6l-12 24l-18-24l-22 16l-2-18l-20 5z',
      '#FFF6F4',
    ),
  ];
  const lake = [
    drawRect(0, 306, 480, 174, '#6DB4C8'),
    applyOpacity(
      0.3,
      fillPath('M50 306h376L256 430l-72-62l-30 16z', '#5E589E'),
    ),
  ];
  const farShore = fillPath(
    'M0 284q110 0 210 20q130-24 270-22v32H0z',
    '#5F9878',
  );
  const nearShore = fillPath(
    'M0 376q120 6 220 44q150 4 260-34v94H0z',
    '#1F4044',
  );
  return [
    drawSky('#7C86D0', '#EDB2C8', '#FFE6C0'),
    drawSun(346, 152, 38),
    drawCloud(80, 116, 1.1),
    distantRange,
    peaks,
    lake,
    farShore,
    drawCabin(318, 308),
    drawPine(360, 306, 0.65),
    drawPine(388, 306, 0.5),
    drawRipples(300, 330),
    nearShore,
    drawPine(40, 394, 1.9),
    drawPine(104, 400, 1.35),
    drawPine(430, 410, 1.4),
  ];
};

const drawCherryTree = (x, y, scale) =>
  positionGroup(x, y, scale, [
    drawCircle(-26, -50, 24, '#F291B2'),
    drawCircle(26, -50, 24, '#F291B2'),
    drawCircle(0, -68, 32, '#F8AEC6'),
    drawCircle(-16, -74, 17, '#FFCCDA'),
    drawCircle(28, -58, 13, '#FFCCDA'),
    strokePath('M0 0v-30l-16-18M0-28l16-24', '#5A3050', 4.5),
  ]);

const BRANCH_FLOWER_POSITIONS = [
  [40, 100],
  [72, 116],
  [98, 92],
  [122, 150],
  [138, 106],
  [150, 172],
  [170, 84],
  [196, 112],
  [222, 80],
  [246, 116],
  [108, 128],
];

export const drawBlossoms = () => {
  const hills = fillPath('M0 270q110-70 230-20t250-24v120H0z', '#C4A8D8');
  const pond = drawRect(0, 316, 480, 164, '#8FB4DC');
  const bridge = [
    strokePath('M120 332q120-84 240 0', '#B82A48', 12),
    strokePath(
      'M120 306q120-84 240 0M120 330v-30M168 304v-30M216 290v-30M264 290v-30M312 304v-30M360 330v-30',
      '#DC4458',
      5,
    ),
    applyOpacity(0.22, strokePath('M130 346q110 70 220 0', '#B82A48', 12)),
  ];
  const banks = fillPath(
    'M0 306q110 0 146 32q-20 30-86 46q30 50-10 96H0zM480 306q-110 0-146 32q20 30 86 46q-30 50 10 96h50z',
    '#5F9878',
  );
  const branch = [
    strokePath(
      'M-4 104q110 16 226-22M84 108q40 20 64 62M160 100q44 16 86 14',
      '#4A2848',
      5,
    ),
    BRANCH_FLOWER_POSITIONS.map(([x, y], index) =>
      drawFlower(
        x,
        y,
        getCyclicValue([1.15, 0.85, 1], index),
        getCyclicValue(['#FFF6F8', '#FFCCDA'], index),
      ),
    ),
  ];
  const floatingFlowers = [
    [170, 396],
    [300, 404],
    [236, 440],
    [350, 388],
  ].map(([x, y]) => drawFlower(x, y, 0.6, '#FFE4EC'));
  return [
    drawSky('#7FA6E0', '#CDC4EC', '#FFE6E4'),
    drawSun(300, 190, 46),
    drawCloud(330, 104, 1),
    hills,
    pond,
    bridge,
    banks,
    drawCherryTree(62, 342, 1.45),
    drawCherryTree(416, 344, 1.65),
    branch,
    floatingFlowers,
  ];
};
