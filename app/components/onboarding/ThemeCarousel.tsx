import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {clamp} from '../../domain/geometry/camera';
import {useTheme} from '../../providers/ThemeProvider';
import type {Theme, ThemeId} from '../../styles/theme';
import {SPACING} from '../../styles/tokens';
import {TEXT_VARIANTS} from '../../styles/typography';
import {AnnouncedText} from '../../ui/AnnouncedText';
import {AppText} from '../../ui/AppText';
import {MAX_NAME_FONT_SCALE} from '../settings/ThemePreview';
import {ThemeTile} from '../settings/ThemeTile';
import {useDynamicThemeNote} from '../settings/useDynamicThemeNote';
import {useThemeChoices} from '../settings/useThemeChoices';

const TILE_WIDTH = 108;

interface ThemeCarouselProps {
  /** Differs from the theme in context during the preview of a Pro theme. */
  storedThemeId: ThemeId;
  onSelect: (theme: Theme) => void;
}

export function ThemeCarousel({
  storedThemeId,
  onSelect,
}: ThemeCarouselProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const themes = useThemeChoices();
  const shownThemeId = useTheme().id;
  const dynamicThemeNote = useDynamicThemeNote();
  const tileWidth = TILE_WIDTH * clamp(fontScale, 1, MAX_NAME_FONT_SCALE);

  function getNote(): string | null {
    if (shownThemeId !== storedThemeId) {
      return t('onboarding.proPreview', {
        proTheme: t(`settings.themes.${shownThemeId}`),
        freeTheme: t(`settings.themes.${storedThemeId}`),
      });
    }
    return shownThemeId === 'dynamic' ? dynamicThemeNote : null;
  }

  const note = getNote();

  return (
    <>
      <ScrollView
        horizontal
        role="radiogroup"
        accessibilityLabel={t('settings.theme')}
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.tiles}>
        {themes.map(theme => (
          <ThemeTile
            key={theme.id}
            theme={theme}
            width={tileWidth}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
      <View style={styles.note}>
        {note === null ? (
          <AppText variant="caption" color="textMuted">
            {t('onboarding.themeHint')}
          </AppText>
        ) : (
          <AnnouncedText variant="caption" color="textMuted">
            {note}
          </AnnouncedText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: {marginHorizontal: -SPACING.lg},
  tiles: {paddingHorizontal: SPACING.md},
  // Two lines are reserved, so that a longer note does not move the tiles.
  note: {
    minHeight: 2 * TEXT_VARIANTS.caption.lineHeight,
    marginTop: SPACING.sm,
    paddingHorizontal: 2,
  },
});
