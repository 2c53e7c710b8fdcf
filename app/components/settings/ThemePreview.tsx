import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {ProBadge} from '../../ui/ProBadge';
import {StaticMap} from '../map/StaticMap';
import {PREVIEW_STATUSES, THUMBNAIL_FRAME} from './previewMap';

export const MAX_NAME_FONT_SCALE = 1.5;

interface ThemePreviewProps {
  isSelected: boolean;
  isLocked: boolean;
}

/** A small map over the name of the theme in context. */
export function ThemePreview({
  isSelected,
  isLocked,
}: ThemePreviewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {id} = useTheme();
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <StaticMap frame={THUMBNAIL_FRAME} countryStatuses={PREVIEW_STATUSES} />
        {isLocked && <ProBadge />}
        {isSelected && (
          <View style={styles.check}>
            <Icon name="check-bold" size={12} color="background" />
          </View>
        )}
      </View>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={MAX_NAME_FONT_SCALE}
        style={styles.name}>
        {t(`settings.themes.${id}`)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  map: {
    height: 70,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: 6,
  },
  check: {
    width: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
  name: {paddingStart: 7, paddingEnd: 1, paddingVertical: 6},
}));
