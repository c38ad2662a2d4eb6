/** Scenes carry their own background, so these colours are the same in both themes. */
export const PALETTE = {
  outline: '#31220a',
  white: '#fffdf7',
  cream: '#fdf3dc',
  buff: '#f3c57e',
  rust: '#c06f35',
  chestnut: '#9a5126',
  bark: '#66371a',
  blush: '#eb9468',
  gold: '#efb03a',
  sun: '#f9d77e',
  wood: '#d9ae72',
  darkWood: '#b0834a',
  terracotta: '#cf5b3e',
  paleLeaf: '#c2d19b',
  leaf: '#93ad62',
  darkLeaf: '#62844a',
  teal: '#4c8c8a',
  darkTeal: '#336665',
  rain: '#6e9cb8',
  cloud: '#aebbc2',
  glass: '#e6f4f1',
  sandBackground: '#f7e7c6',
  sageBackground: '#e2e8c8',
  skyBackground: '#d9e8e4',
  peachBackground: '#f8dfc8',
} as const;

/** Stroke of props and scenery; the character's own outline is slightly heavier. */
export const OUTLINE = {
  stroke: PALETTE.outline,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
