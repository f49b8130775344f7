import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { DESIGN_WIDTH } from './layout';
import { STAMP_PALETTE as PALETTE } from './palette';
import { useScale } from './scale';

// Taller than any postcard. The card clips the rest.
const STRIPES_HEIGHT = 720;
const STRIPE_WIDTH = 15;
const STRIPE_PERIOD = STRIPE_WIDTH * 4;

const buildStripesPath = offset =>
  Array.from(
    { length: (DESIGN_WIDTH + STRIPES_HEIGHT) / STRIPE_PERIOD },
    (_, index) =>
      `M${index * STRIPE_PERIOD + offset} 0h${STRIPE_WIDTH}l-${STRIPES_HEIGHT} ${STRIPES_HEIGHT}h-${STRIPE_WIDTH}z`,
  ).join('');

const RED_STRIPES_PATH = buildStripesPath(0);
const BLUE_STRIPES_PATH = buildStripesPath(STRIPE_PERIOD / 2);

// A 56 × 70 rectangle with a notch every 7 units.
const PERFORATED_PATH = [
  'M0 0',
  'h1.5a2 2 0 0 0 4 0h1.5'.repeat(8),
  'v1.5a2 2 0 0 0 0 4v1.5'.repeat(10),
  'h-1.5a2 2 0 0 0 -4 0h-1.5'.repeat(8),
  'v-1.5a2 2 0 0 0 0 -4v-1.5'.repeat(10),
  'z',
].join('');

const WAVES_PATH = [17, 23, 29, 35]
  .map(y => `M14 ${y}q5.5 -4 11 0t11 0t11 0`)
  .join('');

/** An SVG whose `width`, `height` and coordinates are in design units. */
const ScaledSvg = ({ width, height, children }) => {
  const scale = useScale();
  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`0 0 ${width} ${height}`}
    >
      {children}
    </Svg>
  );
};

export const AirmailStripes = () => (
  <ScaledSvg width={DESIGN_WIDTH} height={STRIPES_HEIGHT}>
    <Path d={RED_STRIPES_PATH} fill={PALETTE.red} />
    <Path d={BLUE_STRIPES_PATH} fill={PALETTE.blue} />
  </ScaledSvg>
);

const Wren = () => (
  <G transform="translate(4 15) scale(0.39)">
    <Path
      d="M21 33l14-8l13 27q6-1 11-5q5-12 18-12q11 0 16 10l13 3l-12 5q2 34-31 35q-27 0-31-27z"
      fill={PALETTE.white}
    />
    <Path d="M45 63q14-5 29 0q-2 13-15 13q-10-1-14-13z" fill={PALETTE.wing} />
    <Circle cx={81} cy={47} r={2.8} fill={PALETTE.hill} />
    <Path
      d="M58 87l-2 11M69 87l1 11"
      stroke={PALETTE.white}
      strokeWidth={3}
      strokeLinecap="round"
    />
  </G>
);

export const PostmarkedStamp = () => (
  <ScaledSvg width={140} height={90}>
    <G transform="translate(80 4) rotate(5)">
      <Path
        d={PERFORATED_PATH}
        fill={PALETTE.shadow}
        transform="translate(0.6 1.2)"
      />
      <Path d={PERFORATED_PATH} fill={PALETTE.white} />
      <Rect x={6} y={6} width={44} height={58} fill={PALETTE.red} />
      <Circle cx={38} cy={17} r={6} fill={PALETTE.sun} />
      <Path d="M6 57q22 -9 44 0v7h-44z" fill={PALETTE.hill} />
      <Wren />
    </G>
    <G fill="none" stroke={PALETTE.postmark} strokeLinecap="round">
      <Circle cx={70} cy={26} r={20} strokeWidth={1.3} />
      <Circle cx={70} cy={26} r={15.5} strokeDasharray="0.4 2.85" />
      <Path d={WAVES_PATH} strokeWidth={1.2} />
    </G>
    <Path
      d="M70 17l2.3 6.7l6.7 2.3l-6.7 2.3l-2.3 6.7l-2.3 -6.7l-6.7 -2.3l6.7 -2.3z"
      fill={PALETTE.postmark}
    />
  </ScaledSvg>
);
