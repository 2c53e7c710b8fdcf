import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {isRightToLeft} from '../domain/locales';
import {useLocale} from '../providers/LocaleProvider';
import {useTheme} from '../providers/ThemeProvider';
import type {ThemeColors} from '../styles/theme';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICONS: readonly IconName[] = [
  'chevron-left',
  'chevron-right',
  'arrow-left',
  'arrow-right',
];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
  /** Replaces `color` where the background is not a theme colour, such as a photo. */
  colorValue?: string;
}

/** Decorative: the control around it carries the label. */
export const Icon = memo(function IconView({
  name,
  size = 22,
  color = 'text',
  colorValue,
}: IconProps): ReactElement {
  const {colors} = useTheme();
  const isMirrored =
    isRightToLeft(useLocale()) && DIRECTIONAL_ICONS.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colorValue ?? colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
