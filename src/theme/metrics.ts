export const GUTTER = 20;

/** The vertical distance between the blocks of a screen. */
export const BLOCK_GAP = 12;

export const RADIUS = { card: 22, control: 16, icon: 12, pill: 999 } as const;

export const HEIGHT = { button: 56, input: 52, bar: 62, touchTarget: 44 } as const;

/** Font names as registered by `FONT_ASSETS`. Android does not select a custom font's weight by `fontWeight`. */
export const FONT = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TYPOGRAPHY = {
  title: { fontFamily: FONT.bold, fontSize: 26, lineHeight: 31, letterSpacing: -0.7 },
  heading: { fontFamily: FONT.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.5 },
  section: { fontFamily: FONT.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONT.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
} as const;
