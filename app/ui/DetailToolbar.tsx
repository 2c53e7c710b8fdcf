import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createThemedStyles} from '../styles/createThemedStyles';
import {SHADOWS, SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';

interface DetailToolbarProps {
  title: string;
  /** Gives the toolbar a background and `title`, once content scrolls under it. */
  isFilled: boolean;
  action?: {icon: IconName; label: string; onPress: () => void};
}

/** The back button over a `DetailHero`. */
export function DetailToolbar({
  title,
  isFilled,
  action,
}: DetailToolbarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  const variant = isFilled ? 'muted' : 'floating';
  return (
    <View
      style={[
        styles.toolbar,
        isFilled ? styles.filled : styles.transparent,
        {paddingTop: top + SPACING.sm},
      ]}>
      <IconButton
        icon="chevron-left"
        label={t('common.back')}
        variant={variant}
        onPress={() => navigation.goBack()}
      />
      {isFilled && (
        <AppText
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}>
          {title}
        </AppText>
      )}
      {action && <IconButton {...action} variant={variant} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  toolbar: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  transparent: {pointerEvents: 'box-none'},
  filled: {backgroundColor: colors.background, boxShadow: SHADOWS.card},
  title: {flex: 1},
}));
