import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING} from '../styles/tokens';
import {AppText} from '../ui/AppText';
import {Icon} from '../ui/Icon';
import {IconButton} from '../ui/IconButton';
import {Touchable} from '../ui/Touchable';

interface TopBarProps {
  /** `floating` is for the bar over the map. */
  variant?: 'muted' | 'floating';
}

/** The Search and Settings buttons at the top of every tab. */
export const TopBar = memo(function TopBarView({
  variant = 'muted',
}: TopBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('topBar.search')}
        onPress={() => navigation.navigate('Search')}
        style={[styles.search, styles[variant]]}>
        <Icon name="magnify" color="textMuted" />
        <AppText
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.placeholder}>
          {t('topBar.search')}
        </AppText>
      </Touchable>
      <IconButton
        icon="cog-outline"
        label={t('topBar.settings')}
        variant={variant}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
  search: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  muted: {backgroundColor: colors.surfaceMuted},
  floating: {backgroundColor: colors.surface, boxShadow: SHADOWS.floating},
  placeholder: {flex: 1},
}));
