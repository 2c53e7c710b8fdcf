import {I18nManager, type TextStyle} from 'react-native';

import {isRightToLeft} from '../domain/locales';
import {useLocale} from '../providers/LocaleProvider';
import {
  getFontStyle,
  TEXT_VARIANTS,
  type TextVariant,
} from '../styles/typography';

/** Returns the font, size and alignment of `variant` in the current language. */
export function useTextStyle(variant: TextVariant): TextStyle {
  const locale = useLocale();
  const {fontWeight, fontSize, lineHeight} = TEXT_VARIANTS[variant];
  return {
    ...getFontStyle(fontWeight, locale),
    fontSize,
    lineHeight,
    // The default alignment follows the text's own script. `left` is mirrored while `I18nManager.isRTL`.
    textAlign: isRightToLeft(locale) && !I18nManager.isRTL ? 'right' : 'left',
  };
}
