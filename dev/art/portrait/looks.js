const SKIN_TONES = {
  fair: { base: '#FBD9C4', shadow: '#EBB69E', lips: '#D95C6E' },
  light: { base: '#F5CBA9', shadow: '#E2AA86', lips: '#D4505F' },
  olive: { base: '#E5B288', shadow: '#CC9268', lips: '#BE4A54' },
  tan: { base: '#D69C70', shadow: '#BA7C54', lips: '#B23A4A' },
  brown: { base: '#B87A50', shadow: '#9A5E3C', lips: '#922F40' },
  deep: { base: '#96603E', shadow: '#78462C', lips: '#7A2436' },
  dark: { base: '#7A4A32', shadow: '#5C3422', lips: '#A03C4C' },
};

/** `teal` and `mauve` are fabric colours for the hijab style. */
const HAIR_COLORS = {
  black: { base: '#271A2A', highlight: '#4A3850', brows: '#271A2A' },
  espresso: { base: '#42271F', highlight: '#684235', brows: '#38201A' },
  chestnut: { base: '#74402A', highlight: '#985C3E', brows: '#573020' },
  auburn: { base: '#8A3428', highlight: '#AE523C', brows: '#63281F' },
  copper: { base: '#C45A2C', highlight: '#E28048', brows: '#9A4622' },
  blonde: { base: '#DDA855', highlight: '#F3CD86', brows: '#A0733A' },
  silver: { base: '#B5B1C0', highlight: '#E4E1EA', brows: '#4F4654' },
  pink: { base: '#D9708F', highlight: '#F09CB4', brows: '#6B4048' },
  teal: { base: '#2B8583', highlight: '#56AAA4', brows: '#38201A' },
  mauve: { base: '#C26A8E', highlight: '#DE94B0', brows: '#271A2A' },
};

export const TOP_COLORS = {
  plum: '#7A2A83',
  rose: '#CC2A52',
  coral: '#E8705A',
  mustard: '#E8A92E',
  forest: '#35745A',
  navy: '#33407A',
  teal: '#23908E',
  denim: '#5B86C4',
};

export const BACKGROUND_COLORS = {
  peach: '#FFDCC6',
  blush: '#FFDCE5',
  butter: '#FFEDBA',
  sky: '#D6E6FF',
  mint: '#D3F0E0',
  lilac: '#E7DAF8',
};

/**
 * One row per portrait; the leading comment is its `portraitIndex`.
 * Columns: skin tone, hair style, hair colour, top style, top colour,
 * background colour, accessories.
 */
// prettier-ignore
const LOOK_ROWS = [
  /*  0 */ ['light', 'bob',        'black',    'crew',       'plum',    'peach',  ['studs']],
  /*  1 */ ['tan',   'long',       'chestnut', 'scoop',      'rose',    'mint',   ['hoops']],
  /*  2 */ ['deep',  'afro',       'black',    'vNeck',      'mustard', 'sky',    ['hoops']],
  /*  3 */ ['olive', 'hijab',      'teal',     'crew',       'navy',    'blush',  []],
  /*  4 */ ['fair',  'waves',      'blonde',   'striped',    'navy',    'lilac',  ['studs']],
  /*  5 */ ['brown', 'sideBraid',  'black',    'scoop',      'teal',    'butter', ['drops']],
  /*  6 */ ['fair',  'pixie',      'silver',   'collared',   'rose',    'sky',    ['pearls', 'glasses']],
  /*  7 */ ['light', 'fringe',     'black',    'turtleneck', 'coral',   'mint',   []],
  /*  8 */ ['dark',  'boxBraids',  'black',    'crew',       'coral',   'butter', ['hoops']],
  /*  9 */ ['fair',  'curls',      'copper',   'vNeck',      'forest',  'lilac',  ['freckles']],
  /* 10 */ ['olive', 'bun',        'espresso', 'collared',   'denim',   'blush',  ['hoops']],
  /* 11 */ ['tan',   'waves',      'espresso', 'vNeck',      'coral',   'sky',    ['drops']],
  /* 12 */ ['light', 'ponytail',   'espresso', 'striped',    'rose',    'butter', ['studs']],
  /* 13 */ ['brown', 'curls',      'espresso', 'turtleneck', 'plum',    'mint',   ['glasses']],
  /* 14 */ ['fair',  'fringedBob', 'chestnut', 'crew',       'mustard', 'lilac',  ['glasses']],
  /* 15 */ ['deep',  'puff',       'black',    'scoop',      'teal',    'blush',  ['drops']],
  /* 16 */ ['olive', 'bob',        'silver',   'turtleneck', 'forest',  'peach',  ['pearls']],
  /* 17 */ ['brown', 'long',       'black',    'vNeck',      'rose',    'lilac',  ['studs']],
  /* 18 */ ['fair',  'sideBraid',  'blonde',   'collared',   'denim',   'mint',   ['freckles']],
  /* 19 */ ['deep',  'hijab',      'mauve',    'crew',       'plum',    'butter', ['glasses']],
  /* 20 */ ['light', 'bun',        'black',    'vNeck',      'forest',  'sky',    ['pearls', 'glasses']],
  /* 21 */ ['olive', 'ponytail',   'auburn',   'scoop',      'navy',    'peach',  ['hoops']],
  /* 22 */ ['dark',  'afro',       'silver',   'collared',   'teal',    'lilac',  ['drops']],
  /* 23 */ ['light', 'fringedBob', 'pink',     'striped',    'plum',    'sky',    ['studs']],
];

export const LOOKS = LOOK_ROWS.map(
  ([
    skinTone,
    hairStyle,
    hairColor,
    topStyle,
    topColor,
    backgroundColor,
    accessories,
  ]) => ({
    skin: SKIN_TONES[skinTone],
    hairStyle,
    hair: HAIR_COLORS[hairColor],
    topStyle,
    topColor: TOP_COLORS[topColor],
    backgroundColor: BACKGROUND_COLORS[backgroundColor],
    accessories,
  }),
);
