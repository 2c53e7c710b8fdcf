import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles} from '../styles/createThemedStyles';
import {AppText} from './AppText';

export function ProBadge(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText
        variant="captionStrong"
        color="onAccent"
        maxFontSizeMultiplier={1.3}
        style={styles.label}>
        {t('common.pro')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    paddingHorizontal: 6,
    borderRadius: 6,
    backgroundColor: colors.accent,
  },
  label: {fontSize: 11},
}));
