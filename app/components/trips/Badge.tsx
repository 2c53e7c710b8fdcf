import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon, type IconName} from '../../ui/Icon';

interface BadgeProps {
  label: string;
  icon?: IconName;
  /** `surface` is for a badge over a picture. */
  variant?: 'surface' | 'soft';
}

export function Badge({
  label,
  icon,
  variant = 'surface',
}: BadgeProps): ReactElement {
  const styles = useStyles();
  const color = variant === 'soft' ? 'accentText' : 'text';
  return (
    <View style={[styles.badge, styles[variant]]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText
        variant="captionStrong"
        color={color}
        maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
  surface: {backgroundColor: colors.surface},
  soft: {backgroundColor: colors.accentSoft},
}));
