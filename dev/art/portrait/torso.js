import {
  applyOpacity,
  drawCircle,
  fillPath,
  mapRange,
  strokePath,
} from '../svg.js';
import { addReflection } from './symmetry.js';

// Extends below the viewBox so that a selfie's rotation exposes no edge.
const SHOULDERS_PATH =
  'M88 540l8-96c4-50 26-74 66-86l44-16h68l44 16c40 12 62 36 66 86l8 96z';

const CREW_NECKLINE = 'M200 343q8 32 40 32t40-32l-8-3h-64z';
const SCOOP_NECKLINE = 'M182 350q6 54 58 54t58-54l-26-10h-64z';
const V_NECKLINE = 'M192 346q18 42 48 70q30-28 48-70l-16-6h-64z';

const drawNeck = (skin, necklinePath) => [
  fillPath(necklinePath, skin.base),
  fillPath('M213 280v38q0 19-13 25l40 14l40-14q-13-6-13-25v-38z', skin.base),
  fillPath('M213 284h54v16q-12 22-32 22q-14-2-22-14z', skin.shadow),
];

const drawTrim = pathData =>
  applyOpacity(0.25, strokePath(pathData, '#FFFFFF', 6));

const TOP_STYLES = {
  crew: ({ skin }) => [
    drawNeck(skin, CREW_NECKLINE),
    drawTrim('M197 349q11 30 43 30t43-30'),
  ],
  scoop: ({ skin }) => [
    drawNeck(skin, SCOOP_NECKLINE),
    strokePath('M208 339q8 30 32 40q24-10 32-40', '#F2B93F', 2),
    drawCircle(240, 383, 5.5, '#F2B93F'),
  ],
  vNeck: ({ skin }) => [
    drawNeck(skin, V_NECKLINE),
    drawTrim('M190 351q18 41 50 69q32-28 50-69'),
  ],
  striped: ({ skin }) => [
    strokePath(
      'M128 381q112 22 224 0M108 408q132 22 264 0M101 437q139 22 278 0M98 466q142 22 284 0',
      '#FFF6EC',
      8,
    ),
    drawNeck(skin, CREW_NECKLINE),
  ],
  collared: ({ skin }) => [
    drawNeck(skin, 'M204 341l36 54l36-54z'),
    addReflection(
      fillPath('M208 331q8 36 32 62l-20-8l-16 16q-18-24-16-54z', '#FFF6EC'),
    ),
    mapRange(3, index => drawCircle(240, 414 + index * 26, 3.5, '#FFF6EC')),
  ],
  turtleneck: ({ skin, topColor }) => [
    drawNeck(skin, CREW_NECKLINE),
    fillPath('M209 308q31 16 62 0l6 30l13 12v32H190v-32l13-12z', topColor),
    applyOpacity(
      0.18,
      strokePath(
        'M203 348q37 20 74 0M218 328v17M233 332v17M247 332v17M262 328v17',
        '#271A2A',
        2.5,
      ),
    ),
  ],
};

export const TOP_STYLE_NAMES = Object.keys(TOP_STYLES);

export const drawTorso = look => [
  fillPath(SHOULDERS_PATH, look.topColor),
  TOP_STYLES[look.topStyle](look),
  applyOpacity(
    0.14,
    addReflection(strokePath('M150 436q6 40 4 100', '#271A2A', 4)),
  ),
];
