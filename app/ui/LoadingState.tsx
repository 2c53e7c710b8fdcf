import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useTheme} from '../providers/ThemeProvider';
import {SPACING} from '../styles/tokens';

export function LoadingState(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <ActivityIndicator
      accessible
      // `ActivityIndicator` does not translate `aria-*` props for its native view.
      accessibilityLabel={t('common.loading')}
      size="large"
      color={colors.accent}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: {flexGrow: 1, padding: SPACING.xxl},
});
