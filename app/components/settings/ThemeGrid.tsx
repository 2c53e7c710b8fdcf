import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import type {Theme} from '../../styles/theme';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {useRequirePro} from '../paywall/useRequirePro';
import {ThemeTile} from './ThemeTile';
import {useChangeSettings} from './useChangeSettings';
import {useColumnWidth} from './useColumnWidth';
import {useDynamicThemeNote} from './useDynamicThemeNote';
import {useThemeChoices} from './useThemeChoices';

const MIN_TILE_WIDTH = 72;

export function ThemeGrid(): ReactElement {
  const {t} = useTranslation();
  const themes = useThemeChoices();
  const currentTheme = useTheme();
  const dynamicThemeNote = useDynamicThemeNote();
  const tileWidth = useColumnWidth(MIN_TILE_WIDTH, 3);
  const changeSettings = useChangeSettings();
  const requirePro = useRequirePro();

  function selectTheme({id, isPro}: Theme): void {
    if (isPro) {
      requirePro(() => changeSettings({themeId: id}), {themeId: id});
    } else {
      changeSettings({themeId: id});
    }
  }

  return (
    <>
      <View
        role="radiogroup"
        collapsable={false}
        aria-label={t('settings.theme')}
        style={styles.grid}>
        {themes.map(theme => (
          <ThemeTile
            key={theme.id}
            theme={theme}
            width={tileWidth}
            onSelect={selectTheme}
          />
        ))}
      </View>
      {currentTheme.id === 'dynamic' && (
        <AppText variant="caption" color="textMuted" style={styles.note}>
          {dynamicThemeNote}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs},
  note: {marginTop: SPACING.sm, paddingHorizontal: 2},
});
