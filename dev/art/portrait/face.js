import {
  applyOpacity,
  drawCircle,
  drawEllipse,
  fillPath,
  strokePath,
} from '../svg.js';
import { addReflection } from './symmetry.js';

const INK = '#271A2A';
const GOLD = '#F2B93F';

const drawEye = () => [
  fillPath('M197 216q5-10 14-10q10 0 14 12q-16 9-28-2z', '#FFFAF6'),
  drawCircle(211, 213.6, 8.4, '#3A2220'),
  drawCircle(211, 213.6, 4.5, INK),
  fillPath(
    'M190 210l7 1q6-8 15-7.5q11 1 14 15q-5-11-15-10.5q-8 0-13 9q-6-2-8-7z',
    INK,
  ),
];

const drawSmile = lipColor => [
  fillPath(
    'M216 262q12-5 19-4l5 1.5l5-1.5q7-1 19 4q-7 20-24 20t-24-20z',
    lipColor,
  ),
  fillPath('M221 263.5q19 2 38 0q-5 10.5-19 10.5t-19-10.5z', '#FFFFFF'),
];

export const drawEars = ({ skin }) =>
  addReflection([
    drawEllipse(170, 226, 10, 16, skin.base),
    strokePath('M169 219q-5 5 0 14', skin.shadow, 2.5),
  ]);

export const drawFace = ({ skin, hair }) => [
  fillPath(
    'M170 196c0-50 30-74 70-74s70 24 70 74v22c0 48-38 86-70 86s-70-38-70-86z',
    skin.base,
  ),
  addReflection([
    applyOpacity(0.15, drawEllipse(197, 246, 15, 10, '#F0506A')),
    fillPath('M193 197q13-14 32-5q2 4-2 4.5q-16-5.5-30 .5z', hair.brows),
    drawEye(),
  ]),
  [214, 271].map(x => drawCircle(x, 211.5, 2.1, '#FFFFFF')),
  strokePath('M231 243q9 8 18 0', skin.shadow, 3.4),
  drawSmile(skin.lips),
];

/** The left half of each accessory. */
const ACCESSORIES = {
  studs: drawCircle(169, 239, 4.5, GOLD),
  pearls: [drawCircle(169, 239, 3, GOLD), drawCircle(169, 247, 6.5, '#FFFAF2')],
  hoops: strokePath('M168 239a12 15 0 1 0 5 1', GOLD, 3.6),
  drops: [
    drawCircle(169, 239, 3.5, GOLD),
    fillPath('M169 241q20 32 0 33q-20-1 0-33z', GOLD),
    drawCircle(169, 264, 4, '#CC2A52'),
  ],
  glasses: strokePath(
    'M184 217a24 21 0 1 0 48 0a24 21 0 1 0-48 0M184 213l-13-4M232 214q4-4 8-4',
    '#5A2444',
    3.4,
  ),
  freckles: applyOpacity(
    0.55,
    [
      [194, 238],
      [204, 235],
      [213, 239],
      [201, 244],
      [209, 247],
      [221, 234],
    ].map(([x, y]) => drawCircle(x, y, 1.5, '#B8683F')),
  ),
};

export const drawAccessories = ({ accessories }) =>
  accessories.map(name => addReflection(ACCESSORIES[name]));
