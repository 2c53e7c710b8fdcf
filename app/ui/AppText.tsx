import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {isRightToLeft, RIGHT_TO_LEFT_MARK} from '../domain/locales';
import {useTextStyle} from '../hooks/useTextStyle';
import {useLocale} from '../providers/LocaleProvider';
import {createThemedStyles} from '../styles/createThemedStyles';
import type {ThemeColors} from '../styles/theme';
import type {TextVariant} from '../styles/typography';

const MAX_FONT_SCALE = 2;

/** Titles are large already, and at 200% one long word would not fit the width of a phone. */
const MAX_TITLE_FONT_SCALE = 1.4;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  const textStyle = useTextStyle(variant);
  // A caption often starts with a Latin place name, which would set the direction of its whole line.
  const needsDirectionMark =
    isRightToLeft(useLocale()) && variant === 'caption';
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <Text
      maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        textStyle,
        colorStyles[color],
        isCentered && styles.centered,
        style,
      ]}>
      {needsDirectionMark ? (
        <>
          {RIGHT_TO_LEFT_MARK}
          {children}
        </>
      ) : (
        children
      )}
    </Text>
  );
}

const useColorStyles = createThemedStyles(colors =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, {color}]),
  ),
);

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
});
