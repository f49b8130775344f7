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
import {
  drawArch,
  drawCloud,
  drawFlower,
  drawGarland,
  drawHouseRow,
  drawPottedPlant,
  drawRipples,
  drawSailboat,
  drawSky,
  drawSun,
  getCyclicValue,
} from './scenery.js';

const drawDome = (x, y, scale) =>
  positionGroup(x, y, scale, [
    drawArch(-5, -56, 10, 20, '#FFF4E6'),
    strokePath('M0-56v-10', '#FFF4E6', 2),
    fillPath('M-32 0a32 40 0 0 1 64 0z', '#3E8A84'),
    strokePath('M-14 0q0-28 14-39q14 11 14 39', '#6FB0A4', 1.5),
    drawRect(-32, 0, 64, 110, '#FCE6C6'),
    drawRect(-36, -2, 72, 6, '#FFF8EE', 2),
    [-23, -5, 13].map(archX => drawArch(archX, 12, 10, 24, '#5B3A6B')),
  ]);

export const drawRooftops = () => {
  const sea = drawRect(0, 232, 480, 100, '#7F98CE');
  return [
    drawSky('#E8658A', '#FBA98A', '#FFE0B0'),
    drawSun(318, 204, 52),
    drawCloud(60, 108, 1.1),
    drawCloud(340, 116, 0.9),
    sea,
    drawRipples(318, 238),
    drawSailboat(400, 252, 0.5),
    drawDome(160, 196, 1.1),
    drawHouseRow(284, 0.8, 0),
    drawHouseRow(338, 1.15, 1),
    drawHouseRow(412, 1.6, 2),
  ];
};

const drawCoffee = (x, y) =>
  positionGroup(x, y, 1, [
    drawEllipse(0, 4, 62, 17, '#DDB8AC'),
    drawEllipse(0, 0, 60, 16, '#2F8A88'),
    strokePath('M-40-48c-30-4-26 32 8 28', '#3EA5A0', 7),
    fillPath('M-44-58h88q0 62-44 62t-44-62z', '#3EA5A0'),
    drawEllipse(0, -58, 44, 15, '#FFF8EE'),
    drawEllipse(0, -57, 38, 11, '#B8743F'),
    fillPath('M0-50c-26-8-14-18 0-11c14-7 26 3 0 11z', '#FFF0DC'),
    applyOpacity(
      0.8,
      strokePath('M-10-82q-9-10 0-20t0-20M12-82q-9-10 0-20', '#FFFFFF', 3.5),
    ),
  ]);

const drawCroissant = (x, y) =>
  positionGroup(x, y, 1, [
    drawEllipse(0, 5, 72, 22, '#DDB8AC'),
    drawEllipse(0, 0, 72, 22, '#FFFFFF'),
    drawEllipse(0, 0, 58, 16, '#E6ECF8'),
    [1, -1].map(direction =>
      applyTransform(`scale(${direction} 1)`, [
        applyTransform(
          'translate(41 -3) rotate(60)',
          drawEllipse(0, 0, 15, 9, '#C97A35'),
        ),
        applyTransform(
          'translate(24 -14) rotate(22)',
          drawEllipse(0, 0, 16, 19, '#E09A45'),
        ),
      ]),
    ),
    drawEllipse(0, -19, 18, 23, '#F2B55E'),
    strokePath('M-6-33q6-4 12 0', '#FFE0A0', 3),
  ]);

const drawVase = (x, y) =>
  positionGroup(x, y, 1, [
    strokePath('M0-44l-20-48M0-44l2-68M0-44l24-42', '#3F7560', 2.5),
    drawFlower(-20, -92, 1.2, '#FFFFFF'),
    drawFlower(2, -114, 1.3, '#FFC83D'),
    drawFlower(24, -86, 1.1, '#FFFFFF'),
    fillPath('M-7-56h14v14q22 22 6 42h-26q-16-20 6-42z', '#CC2A52'),
  ]);

const drawAwning = (stripeCount, color) =>
  mapRange(stripeCount, index =>
    fillPath(
      `M${index * 24} 0h24v34a12 10 0 0 1-24 0z`,
      getCyclicValue([color, '#FFF4E6'], index),
    ),
  );

export const drawCafeTable = () => {
  const railing = [
    drawRect(0, 290, 480, 190, '#6B4070'),
    strokePath('M0 256h480', '#4A2850', 5),
    mapRange(21, index => drawRect(index * 24 - 1, 256, 3, 40, '#4A2850')),
  ];
  const table = [
    drawRect(228, 430, 24, 50, '#33204F'),
    drawEllipse(240, 364, 216, 84, '#C9968E'),
    drawEllipse(240, 354, 216, 82, '#FBE6D6'),
  ];
  return [
    drawSky('#7FBCD8', '#BFE0E0', '#FFEBC4'),
    applyOpacity(0.55, [drawDome(130, 186, 0.8), drawHouseRow(222, 1, 1)]),
    positionGroup(-24, 0, 2.2, drawAwning(10, '#CC2A52')),
    railing,
    table,
    drawVase(278, 312),
    drawCoffee(162, 358),
    drawCroissant(312, 376),
  ];
};

const drawLantern = index => [
  applyOpacity(0.16, drawCircle(0, 17, 23, '#FFB060')),
  drawEllipse(
    0,
    17,
    13,
    14,
    getCyclicValue(['#F0484F', '#FFB23E', '#F7789A'], index),
  ),
  applyOpacity(0.45, drawEllipse(0, 17, 6, 14, '#FFF0C0')),
  drawRect(-6, 1, 12, 4, '#2A1840', 1),
  drawRect(-6, 29, 12, 3, '#2A1840', 1),
  strokePath('M0 33v8', '#FFB23E', 2),
];

const drawVendor = (x, y, color) =>
  positionGroup(x, y, 1, [
    drawCircle(0, -47, 6, '#271A2A'),
    drawCircle(0, -34, 11, '#271A2A'),
    drawArch(-15, -21, 30, 24, color),
    drawEllipse(0, -30, 8, 9, '#C9865A'),
    strokePath('M-3-31v.5M3-31v.5M-2-26q2 2 4 0', '#271A2A', 1.4),
  ]);

const drawFruitBowl = (x, y, fruitColor) =>
  positionGroup(x, y, 1, [
    drawCircle(-8, -11, 6, fruitColor),
    drawCircle(8, -11, 6, fruitColor),
    drawCircle(0, -16, 6, fruitColor),
    fillPath('M-17-10h34q-3 10-17 10t-17-10z', '#FFF4E6'),
  ]);

const drawStall = (x, y, color) =>
  positionGroup(x, y, 1, [
    drawEllipse(60, 150, 70, 12, '#4A2A68'),
    drawRect(3, 20, 114, 126, '#6E2F58'),
    drawRect(8, 20, 104, 86, '#FBBC68'),
    drawVendor(60, 104, color),
    drawAwning(5, color),
    drawFruitBowl(27, 104, '#E8453F'),
    drawFruitBowl(93, 104, '#5F9A60'),
    drawRect(-2, 104, 124, 7, color, 2),
  ]);

export const drawNightMarket = () => {
  const skyline = fillPath(
    'M0 220h44v-26h40v46h46v-30h50v22h40v-46h44v50h50v-30h44v26h40v-40h44v30h38v170H0z',
    '#35205F',
  );
  const pavement = drawRect(0, 376, 480, 104, '#281846');
  return [
    drawSky('#1E1A52', '#52308A', '#D85C9A'),
    drawSun(370, 36, 18),
    skyline,
    pavement,
    drawStall(40, 250, '#2A9A94'),
    drawStall(180, 250, '#CC2A52'),
    drawStall(320, 250, '#8A44A8'),
    drawGarland({ y: 76, sag: 30, itemCount: 7, scale: 1.3 }, drawLantern),
    drawGarland({ y: 168, sag: 26, itemCount: 11, scale: 0.8 }, drawLantern),
  ];
};

const drawShutteredWindow = (x, y, scale, shutterColor) =>
  positionGroup(x, y, scale, [
    drawRect(-12, 0, 52, 44, shutterColor, 2),
    drawRect(0, 0, 28, 44, '#5B3A6B'),
    strokePath('M14 1v42M1 18h26', '#FFF4E6', 1.8),
    drawEllipse(14, 43, 20, 7, '#3F7560'),
    [2, 14, 26].map(flowerX => drawFlower(flowerX, 40, 0.4, '#FFCCDA')),
    drawRect(-4, 45, 36, 8, '#8A4B5E', 2),
  ]);

const drawFacade = (wallColor, accentColor) => [
  fillPath('M0 10l170 130v196L0 440z', wallColor),
  fillPath('M0-6l178 140v12L0 14z', '#C9503F'),
  applyTransform('skewY(24)', [
    drawShutteredWindow(56, 118, 1.15, accentColor),
    drawShutteredWindow(128, 128, 0.75, accentColor),
  ]),
  fillPath('M56 406V290q22-40 44-6v95z', accentColor),
  drawPottedPlant(134, 372, 1.1),
];

const drawPennant = index =>
  fillPath(
    'M-9 0h18L0 22z',
    getCyclicValue(['#CC2A52', '#FFC83D', '#3E9A9B', '#FFFFFF'], index),
  );

export const drawOldStreet = () => {
  const gate = [
    drawRect(168, 238, 144, 100, '#F2C79C'),
    drawRect(168, 232, 144, 8, '#C9503F'),
    drawArch(208, 258, 64, 80, '#7A4670'),
  ];
  const pavement = [
    drawRect(0, 334, 480, 146, '#D9A8A0'),
    mapRange(6, row =>
      mapRange(9, column =>
        drawEllipse(
          240 + (column - 4 + (row % 2) / 2) * (28 + row * 6),
          348 + row * (14 + row * 2),
          9 + row * 2,
          3 + row * 0.6,
          '#C69090',
        ),
      ),
    ),
  ];
  return [
    drawSky('#5FA8D8', '#B4DCE4', '#FFF0CC'),
    drawCloud(200, 42, 1),
    drawDome(240, 184, 0.9),
    pavement,
    gate,
    drawFacade('#FFDF9E', '#3E8A84'),
    applyTransform('matrix(-1 0 0 1 480 0)', drawFacade('#F29C94', '#7A3A78')),
    drawGarland({ y: 70, sag: 26, itemCount: 17, scale: 0.9 }, drawPennant),
  ];
};

export const drawRiver = () => {
  const water = [
    drawRect(0, 290, 480, 190, '#6C78BC'),
    fillPath('M0 420q60-14 120 0t120 0t120 0t120 0v60H0z', '#565EA6'),
  ];
  const bridgePath = `M0 276h480v64${'h-12a48 44 0 0 0-96 0h-12'.repeat(4)}z`;
  const bridge = [
    applyOpacity(
      0.18,
      applyTransform(
        'matrix(1 0 0 -0.6 0 544)',
        fillPath(bridgePath, '#FBDDB0'),
      ),
    ),
    fillPath(bridgePath, '#FBDDB0'),
    drawRect(0, 272, 480, 8, '#D99A66'),
  ];
  const lamps = [120, 240, 360].map(x => [
    applyOpacity(0.35, drawCircle(x, 238, 13, '#FFE9B0')),
    drawRect(x - 1.5, 240, 3, 33, '#33204F'),
    drawCircle(x, 238, 5.5, '#FFC83D'),
  ]);
  return [
    drawSky('#5E56B0', '#D488B8', '#FFD0A8'),
    drawSun(156, 178, 46),
    drawCloud(50, 106, 1),
    drawCloud(350, 96, 0.8),
    drawDome(308, 164, 1),
    drawHouseRow(222, 0.85, 3),
    water,
    bridge,
    lamps,
    drawRipples(170, 352),
    drawSailboat(306, 394, 1.3),
  ];
};
