export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32 } as const;

export const radius = { sm: 8, md: 12, lg: 16, xl: 20, pill: 999 } as const;

export const FONT_FAMILY = 'Inter';
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const ANIMATION_DURATION_MS = 200;
/** Upper bound of the system font scale for text in bars of fixed height. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const textVariants = {
  articleTitle: { fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.4 },
  screenTitle: { fontSize: 20, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  detailTitle: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  postTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  name: { fontSize: 15, lineHeight: 21, fontWeight: '700' },
  control: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  smallControl: { fontSize: 14, lineHeight: 18, fontWeight: '600' },
  longText: { fontSize: 17, lineHeight: 26, fontWeight: '400' },
  metadata: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  metadataName: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

export type TextVariant = keyof typeof textVariants;
