// A postcard is an image, so its colors do not follow the color scheme.

export const CLASSIC_PALETTE = {
  paper: ['#FFFFFF', '#FFF3F0'],
  shade: [
    'rgba(34, 14, 40, 0)',
    'rgba(34, 14, 40, 0.5)',
    'rgba(34, 14, 40, 0.7)',
  ],
  greeting: '#FFFFFF',
  title: '#FFF1CF',
  accent: '#CC2A52',
  rule: '#EBB4C0',
  ink: '#35203A',
};

export const STAMP_PALETTE = {
  paper: '#FFF8EA',
  red: '#CC2A52',
  blue: '#3F63AC',
  ink: '#23305E',
  white: '#FFFFFF',
  sun: '#FFC98A',
  hill: '#7A2A83',
  wing: '#F6C3D2',
  shadow: 'rgba(34, 26, 36, 0.25)',
  postmark: 'rgba(28, 26, 64, 0.62)',
};

export const FILM_PALETTE = {
  base: '#1A141B',
  hole: '#FBF4EA',
  edgePrint: '#F6A945',
  ink: '#FBF4EA',
  lightLeak: [
    'rgba(255, 110, 50, 0.42)',
    'rgba(255, 170, 80, 0.1)',
    'rgba(255, 170, 80, 0)',
    'rgba(255, 170, 80, 0)',
    'rgba(255, 90, 110, 0.14)',
  ],
};

export const PLACEHOLDER_PALETTE = { sky: ['#F6A98F', '#D9577E', '#7A2A83'] };
