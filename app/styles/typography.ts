import type {TextStyle} from 'react-native';

import type {Locale} from '../domain/locales';

export type FontWeight = '500' | '700' | '800';

export const TEXT_VARIANTS = {
  display: {fontSize: 36, lineHeight: 44, fontWeight: '800'},
  title: {fontSize: 28, lineHeight: 36, fontWeight: '800'},
  heading: {fontSize: 20, lineHeight: 27, fontWeight: '800'},
  subheading: {fontSize: 17, lineHeight: 23, fontWeight: '700'},
  input: {fontSize: 17, lineHeight: 23, fontWeight: '500'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '500'},
  bodyStrong: {fontSize: 15, lineHeight: 21, fontWeight: '700'},
  caption: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  captionStrong: {fontSize: 13, lineHeight: 18, fontWeight: '700'},
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const FONT_FAMILIES: Record<FontWeight, string> = {
  '500': 'Manrope-Medium',
  '700': 'Manrope-Bold',
  '800': 'Manrope-ExtraBold',
};

/** Manrope has no glyphs for these languages. */
const SYSTEM_FONT_LOCALES: readonly Locale[] = ['ar', 'hi', 'ja', 'ko', 'zh'];

export type FontStyle = Pick<TextStyle, 'fontFamily' | 'fontWeight'>;

/** Android picks a bundled font by its file name alone, so Manrope gets no `fontWeight`. */
export function getFontStyle(
  fontWeight: FontWeight,
  locale: Locale,
): FontStyle {
  return SYSTEM_FONT_LOCALES.includes(locale)
    ? {fontWeight}
    : {fontFamily: FONT_FAMILIES[fontWeight]};
}
