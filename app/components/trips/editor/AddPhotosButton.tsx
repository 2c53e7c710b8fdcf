import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';

import {useTheme} from '../../../providers/ThemeProvider';
import {createThemedStyles} from '../../../styles/createThemedStyles';
import {RADIUS, SPACING} from '../../../styles/tokens';
import {AppText} from '../../../ui/AppText';
import {Icon} from '../../../ui/Icon';
import {ProBadge} from '../../../ui/ProBadge';
import {Touchable} from '../../../ui/Touchable';

interface AddPhotosButtonProps {
  isBusy: boolean;
  requiresPro: boolean;
  onPress: () => void;
}

export function AddPhotosButton({
  isBusy,
  requiresPro,
  onPress,
}: AddPhotosButtonProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t('trips.photos.add')}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={onPress}
      style={styles.button}>
      {isBusy ? (
        <ActivityIndicator color={colors.accentText} />
      ) : (
        <Icon name="image-plus-outline" color="accentText" />
      )}
      <AppText variant="bodyStrong" style={styles.label}>
        {t('trips.photos.add')}
      </AppText>
      {requiresPro && <ProBadge />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceMuted,
  },
  label: {flexShrink: 1},
}));
