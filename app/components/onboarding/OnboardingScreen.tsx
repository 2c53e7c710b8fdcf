import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useOnboarding} from '../../hooks/useOnboarding';
import {useSaveOperation} from '../../hooks/useSaveOperation';
import {useSetting} from '../../hooks/useSettings';
import {useServices} from '../../providers/ServicesContext';
import {ThemeProvider, useTheme} from '../../providers/ThemeProvider';
import type {Theme} from '../../styles/theme';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Screen} from '../../ui/Screen';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {LanguageRow} from '../settings/LanguageRow';
import {LanguageSheet} from '../settings/LanguageSheet';
import {MapHeroLayout} from '../settings/MapHeroLayout';
import {useChangeSettings} from '../settings/useChangeSettings';
import {ThemeCarousel} from './ThemeCarousel';
import {WelcomeOverlay} from './WelcomeOverlay';

export function OnboardingScreen(): ReactElement {
  const {t} = useTranslation();
  const {device} = useServices();
  const storedTheme = useTheme();
  const isPro = useSetting('isPro');
  const changeSettings = useChangeSettings();
  const runSave = useSaveOperation();
  const {completeOnboarding} = useOnboarding();
  const [previewTheme, setPreviewTheme] = useState<Theme | null>(null);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const shownTheme = previewTheme ?? storedTheme;

  // The screen can unmount during a preview, which must not stay on the system bars.
  useEffect(() => {
    if (previewTheme) {
      const {colors, isDark} = storedTheme;
      return () => device.setSystemColors(colors.background, isDark);
    }
  }, [device, previewTheme, storedTheme]);

  async function selectTheme(theme: Theme): Promise<void> {
    if (theme.isPro && !isPro) {
      setPreviewTheme(theme);
    } else {
      await changeSettings({themeId: theme.id});
      setPreviewTheme(null);
    }
  }

  return (
    <>
      <ThemeProvider theme={shownTheme}>
        <Screen isFullBleed>
          <MapHeroLayout mapTheme={shownTheme} overlay={<WelcomeOverlay />}>
            <AppText role="heading" variant="title">
              {t('onboarding.title')}
            </AppText>
            <AppText color="textMuted" style={styles.message}>
              {t('onboarding.message')}
            </AppText>
            <Card style={styles.language}>
              <LanguageRow onPress={() => setIsLanguageSheetOpen(true)} />
            </Card>
            <ThemeCarousel
              storedThemeId={storedTheme.id}
              onSelect={selectTheme}
            />
          </MapHeroLayout>
          <ScreenFooter>
            <Button
              label={t('onboarding.getStarted')}
              onPress={() => runSave(completeOnboarding)}
            />
          </ScreenFooter>
        </Screen>
      </ThemeProvider>
      {/* A sheet's content renders at the root in the stored theme, so its frame must not take the preview. */}
      {isLanguageSheetOpen && (
        <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: {marginTop: SPACING.xs},
  language: {marginTop: SPACING.lg, marginBottom: SPACING.md},
});
