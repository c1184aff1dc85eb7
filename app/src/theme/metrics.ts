export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 10, card: 14, sheet: 20, header: 24, round: 999 } as const;

export const size = { target: 44, button: 48, tabBar: 64, content: 640 } as const;

/** Each weight is a family of its own, so `fontWeight` is never set. */
export const font = {
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const typography = {
  display: { fontFamily: font.bold, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: font.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: font.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: font.regular, fontSize: 12, lineHeight: 16 },
} as const;

/** Centres content and stops it stretching across a desk-sized window. */
export const column = { width: '100%', maxWidth: size.content, alignSelf: 'center' } as const;
