const ramp = {
  50: '#f5ede0',
  100: '#e8d4b8',
  200: '#d4b88a',
  300: '#c09c5c',
  400: '#ac802e',
  500: '#8b6419',
  600: '#6d4e14',
  700: '#4f380f',
  800: '#31220a',
  850: '#221708',
  900: '#130c05',
};

export const lightColors = {
  page: '#ffffff',
  header: ramp[200],
  card: ramp[50],
  cardBorder: ramp[200],
  row: '#ffffff',
  rowBorder: ramp[100],
  tonal: ramp[100],
  inputBorder: ramp[300],
  emphasisBorder: ramp[400],
  primary: ramp[500],
  onPrimary: ramp[50],
  heading: ramp[800],
  body: ramp[700],
  secondary: ramp[600],
  toast: ramp[800],
  onToast: ramp[50],
  iconTile: ramp[50],
  switchThumb: '#ffffff',
  scrim: '#130c0580',
  error: '#990000',
  errorSurface: '#ffe5e5',
  success: '#1a6b1a',
  successSurface: '#d4e8d4',
  warning: '#9a4d00',
  warningSurface: '#fff4e6',
  tips: '#1e3a5f',
  tipsSurface: '#e8f0fe',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  page: ramp[900],
  header: ramp[800],
  card: ramp[850],
  cardBorder: ramp[700],
  row: ramp[800],
  rowBorder: ramp[700],
  tonal: ramp[700],
  inputBorder: ramp[500],
  emphasisBorder: ramp[400],
  primary: ramp[300],
  onPrimary: ramp[900],
  heading: ramp[50],
  body: ramp[100],
  secondary: ramp[200],
  toast: ramp[100],
  onToast: ramp[900],
  iconTile: ramp[50],
  switchThumb: ramp[50],
  scrim: '#000000b3',
  error: '#ffb3ab',
  errorSurface: '#45110d',
  success: '#a9dba0',
  successSurface: '#173615',
  warning: '#ffc480',
  warningSurface: '#422605',
  tips: '#c5d9f7',
  tipsSurface: '#15263d',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { default: 8, row: 10, tile: 12, card: 16, full: 999 } as const;

export const layout = {
  touchTarget: 44,
  /** Below this width, pages have narrower margins. */
  narrowWidth: 360,
  /** From this width, screens use two columns. */
  wideWidth: 600,
  maxTextWidth: 700,
  maxContentWidth: 1100,
} as const;

/** Each weight is a family of its own, because Android does not select custom fonts by weight. */
export const typography = {
  timer: { fontFamily: 'Asap-Bold', fontSize: 28, lineHeight: 34 },
  pageTitle: { fontFamily: 'Asap-Bold', fontSize: 22, lineHeight: 28 },
  stateTitle: { fontFamily: 'Asap-Bold', fontSize: 20, lineHeight: 26 },
  cardTitle: { fontFamily: 'Asap-SemiBold', fontSize: 18, lineHeight: 24 },
  rowTitle: { fontFamily: 'Asap-SemiBold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Asap-Regular', fontSize: 16, lineHeight: 23 },
  label: { fontFamily: 'Asap-SemiBold', fontSize: 14, lineHeight: 19 },
  secondary: { fontFamily: 'Asap-Regular', fontSize: 14, lineHeight: 19 },
  scientific: { fontFamily: 'Asap-Italic', fontSize: 14, lineHeight: 19 },
  credit: { fontFamily: 'Asap-Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Asap-SemiBold', fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof typography;

/** The text and background colours of banners and badges. */
export const tones = {
  neutral: { text: 'heading', surface: 'tonal' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  error: { text: 'error', surface: 'errorSurface' },
  tips: { text: 'tips', surface: 'tipsSurface' },
} as const satisfies Record<string, { text: ColorName; surface: ColorName }>;

export type Tone = keyof typeof tones;
