export const FONT_FAMILY = {
  serif: 'ZenOldMincho_600SemiBold',
  medium: 'ZenKakuGothicNew_500Medium',
  bold: 'ZenKakuGothicNew_700Bold',
} as const;

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 26, lineHeight: 36 },
  sectionTitle: { fontFamily: FONT_FAMILY.serif, fontSize: 19, lineHeight: 26 },
  figure: { fontFamily: FONT_FAMILY.bold, fontSize: 26, lineHeight: 30 },
  headline: { fontFamily: FONT_FAMILY.bold, fontSize: 20, lineHeight: 28 },
  body: { fontFamily: FONT_FAMILY.medium, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 16, lineHeight: 24 },
  control: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22 },
  controlStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 20 },
  captionStrong: { fontFamily: FONT_FAMILY.bold, fontSize: 13, lineHeight: 20 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** The largest system text scale that the layouts are built for. */
export const MAX_FONT_SCALE = 2;
