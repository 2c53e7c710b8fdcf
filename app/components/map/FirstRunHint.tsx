import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';

import {createThemedStyles} from '../../styles/createThemedStyles';
import {MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Icon} from '../../ui/Icon';
import {IconTile} from '../../ui/IconTile';
import {Touchable} from '../../ui/Touchable';

/** The card has no room to scroll, and the map must stay visible above it. */
const MAX_FONT_SCALE = 1.3;
/** In a shorter window, the card omits its second text to leave room for the map. */
const MIN_HEIGHT_FOR_MESSAGE = 640;

/** Takes the place of the filter chips until something is marked. */
export function FirstRunHint(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {height} = useWindowDimensions();

  return (
    <View style={styles.card}>
      <View style={styles.message}>
        <IconTile icon="gesture-tap" />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {t('map.hintTitle')}
          </AppText>
          {height >= MIN_HEIGHT_FOR_MESSAGE && (
            <AppText
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('map.hintMessage')}
            </AppText>
          )}
        </View>
      </View>
      <Touchable
        onPress={() => navigation.navigate('Import')}
        style={styles.action}>
        <AppText
          variant="captionStrong"
          color="accentText"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.texts}>
          {t('map.hintImport')}
        </AppText>
        <Icon name="chevron-right" size={20} color="accentText" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
