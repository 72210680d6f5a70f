export const LIGHT_COLORS = {
  background: '#F4F7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EFE7',
  border: '#DDE5DB',
  text: '#16241C',
  textMuted: '#58675E',
  primary: '#23593F',
  primaryMuted: '#DCEBDF',
  onPrimary: '#FFFFFF',
  accent: '#875A16',
  accentMuted: '#F7ECD6',
  info: '#275C8C',
  infoMuted: '#E1ECF7',
  breeding: '#8A3B6B',
  breedingMuted: '#F6E5EF',
  danger: '#B0322A',
  dangerMuted: '#FBE6E3',
  segment: '#FFFFFF',
  backdrop: 'rgba(14, 21, 17, 0.5)',
  hillFar: '#A9C4A0',
  hillMiddle: '#6F9A73',
  hillNear: '#23593F',
  // These cover or frame photos, so both schemes share them.
  scrim: 'rgba(14, 21, 17, 0.55)',
  mediaBackground: '#000000',
  onMedia: '#FFFFFF',
};

export const DARK_COLORS = {
  ...LIGHT_COLORS,
  background: '#0E1511',
  surface: '#18221C',
  surfaceMuted: '#222E27',
  border: '#2C3A31',
  text: '#EAF1EB',
  textMuted: '#9DAEA3',
  primary: '#8FD0A8',
  primaryMuted: '#1F3A2B',
  onPrimary: '#0C2417',
  accent: '#E4BC74',
  accentMuted: '#3A2F18',
  info: '#93C0EC',
  infoMuted: '#1B3044',
  breeding: '#E6A5CB',
  breedingMuted: '#3D2233',
  danger: '#F59A90',
  dangerMuted: '#43211E',
  segment: '#38483E',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  hillFar: '#2B4D39',
  hillMiddle: '#376248',
  hillNear: '#467A5A',
};

// `inset` is the inner padding of cards, rows and inputs.
export const SPACING = { xs: 4, sm: 8, md: 12, inset: 14, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 14, card: 18, sheet: 26, full: 999 };

export const SIZES = {
  button: 50,
  input: 48,
  touchTarget: 44,
  chip: 36,
  navigationBar: 60,
  floatingButton: 58,
  contentMaxWidth: 720,
  tabletMinWidth: 768,
};

export const SHADOWS = {
  card: '0 2px 8px rgba(22, 36, 28, 0.05)',
  raised: '0 2px 8px rgba(22, 36, 28, 0.12)',
  floating: '0 6px 18px rgba(14, 21, 17, 0.28)',
};

export const ANIMATION_DURATION_MS = 200;

export const FONTS = {
  serif: 'Fraunces_600SemiBold',
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TYPOGRAPHY = {
  brand: { fontFamily: FONTS.serif, fontSize: 40, lineHeight: 48 },
  largeTitle: { fontFamily: FONTS.serif, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.serif, fontSize: 24, lineHeight: 30 },
  horseName: { fontFamily: FONTS.serif, fontSize: 19, lineHeight: 25 },
  horseNameSmall: { fontFamily: FONTS.serif, fontSize: 15, lineHeight: 20 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  // A line height shifts the text of a single-line input on iOS.
  input: { fontFamily: FONTS.regular, fontSize: 16 },
};
