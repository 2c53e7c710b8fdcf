import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DimensionValue} from 'react-native';

import {useSetting} from '../../hooks/useSettings';
import {ThemeContext, useTheme} from '../../providers/ThemeProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import type {Theme} from '../../styles/theme';
import {FIXED_COLORS, RADIUS} from '../../styles/tokens';
import {Touchable} from '../../ui/Touchable';
import {ThemePreview} from './ThemePreview';

interface ThemeTileProps {
  theme: Theme;
  width: DimensionValue;
  onSelect: (theme: Theme) => void;
}

/** A radio button drawn in `theme`, checked while `theme` is the one in context. */
export function ThemeTile({
  theme,
  width,
  onSelect,
}: ThemeTileProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isSelected = useTheme().id === theme.id;
  const isLocked = !useSetting('isPro') && theme.isPro;
  const name = t(`settings.themes.${theme.id}`);
  return (
    <Touchable
      role="radio"
      aria-label={isLocked ? t('settings.lockedTheme', {theme: name}) : name}
      aria-checked={isSelected}
      onPress={() => onSelect(theme)}
      style={[styles.ring, isSelected && styles.selectedRing, {width}]}>
      <ThemeContext value={theme}>
        <ThemePreview isSelected={isSelected} isLocked={isLocked} />
      </ThemeContext>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: FIXED_COLORS.transparent,
    borderRadius: RADIUS.lg,
  },
  selectedRing: {borderColor: colors.accent},
}));
