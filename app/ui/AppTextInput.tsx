import type {ReactElement, Ref} from 'react';
import {StyleSheet, TextInput, type TextInputProps} from 'react-native';

import {isRightToLeft} from '../domain/locales';
import {useTextStyle} from '../hooks/useTextStyle';
import {useLocale} from '../providers/LocaleProvider';
import {useTheme} from '../providers/ThemeProvider';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A borderless input in the theme's font and colours. */
export function AppTextInput({
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const {colors, isDark} = useTheme();
  // A line height misplaces the text of a single-line input on iOS.
  const {fontFamily, fontWeight, fontSize} = useTextStyle('input');
  // Unlike `Text`, an input does not mirror `left` and `right`.
  const textAlign = isRightToLeft(useLocale()) ? 'right' : 'left';
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      selectionColor={colors.accent}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      {...inputProps}
      style={[
        styles.input,
        {fontFamily, fontWeight, fontSize, textAlign, color: colors.text},
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {minWidth: 0, outlineWidth: 0, outlineStyle: 'solid'},
});
