import {I18nManager, StyleSheet, type TextStyle} from 'react-native';

import {isRightToLeft, type Locale} from '../domain/locales';
import {useLocale} from '../providers/LocaleProvider';
import {
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../styles/typography';

const stylesByKey = new Map<string, TextStyle>();

function createTextStyle(variant: TextVariant, locale: Locale): TextStyle {
  const {fontWeight, fontSize, lineHeight} = TEXT_VARIANTS[variant];
  return StyleSheet.create({
    text: {
      ...getFontStyle(fontWeight, locale),
      fontSize,
      lineHeight,
      // The default alignment follows the text's own script. `left` is mirrored while `I18nManager.isRTL`.
      textAlign: isRightToLeft(locale) && !I18nManager.isRTL ? 'right' : 'left',
    },
  }).text;
}

/** Returns the font, size and alignment of `variant` in the current language, as an object that keeps its identity. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const locale = useLocale();
  const key = `${variant}/${locale}`;
  let style = stylesByKey.get(key);
  if (!style) {
    style = createTextStyle(variant, locale);
    stylesByKey.set(key, style);
  }
  return style;
}
