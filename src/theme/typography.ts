import type {TextStyle} from 'react-native';

export const FONTS = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semiBold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
};

/** For ticking metrics and display numerals: Poppins has no tabular digits. */
export const NUMERAL_STYLE = {
  fontFamily: 'Outfit-Bold',
  fontVariant: ['tabular-nums'],
} satisfies TextStyle;

export const TEXT_STYLES = {
  caption: {fontFamily: FONTS.regular, fontSize: 12, lineHeight: 18},
  captionStrong: {fontFamily: FONTS.medium, fontSize: 12, lineHeight: 18},
  body: {fontFamily: FONTS.regular, fontSize: 14, lineHeight: 21},
  bodyStrong: {fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 21},
  button: {fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22},
  title: {fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24},
  metric: {fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.3},
  headline: {fontFamily: FONTS.bold, fontSize: 30, lineHeight: 38, letterSpacing: -0.8},
  liveMetric: {...NUMERAL_STYLE, fontSize: 36, lineHeight: 46},
  heroMetric: {...NUMERAL_STYLE, fontSize: 112, lineHeight: 134},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
