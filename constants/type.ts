import { Platform, type TextStyle } from 'react-native';

// A browser would draw the scripts that our fonts lack in a serif.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const fonts = {
  display: family('BebasNeue_400Regular'),
  regular: family('Manrope_400Regular'),
  bold: family('Manrope_700Bold'),
} as const;

export const typeScale = {
  ghost: { fontFamily: fonts.display, fontSize: 128, lineHeight: 128 },
  display: { fontFamily: fonts.display, fontSize: 64, lineHeight: 64 },
  wordmark: { fontFamily: fonts.display, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 34 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28 },
  label: { fontFamily: fonts.display, fontSize: 20, lineHeight: 24 },
  action: { fontFamily: fonts.display, fontSize: 18, lineHeight: 22 },
  tag: { fontFamily: fonts.display, fontSize: 14, lineHeight: 17 },
  tinyTag: { fontFamily: fonts.display, fontSize: 12, lineHeight: 17 },
  lead: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 24 },
  leadStrong: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;

/** The browser's counterpart of `allowFontScaling={false}`. */
export const unscaled = (Platform.OS === 'web' ? { textSizeAdjust: '100%' } : {}) as TextStyle;
