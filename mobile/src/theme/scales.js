export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { control: 12, card: 16, sheet: 24, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

/** How far the phone's text size setting enlarges text, in scrolling content and outside it. */
export const MAX_FONT_SCALES = { content: 2, fixed: 1.3 };

export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
};

export const TEXT_VARIANTS = {
  counter: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 72,
    lineHeight: 78,
    fontVariant: ['tabular-nums'],
  },
  display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** The padding and row gap of a screen's ScrollView or FlatList. */
export const SCROLL_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.lg,
  paddingHorizontal: SPACING.lg,
  paddingTop: SPACING.md,
  paddingBottom: SPACING.xl,
};
