import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Shows a close button in place of the back chevron, for a screen that slides up. */
  isModal?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  isModal,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-left'}
        label={t(isModal ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  title: {flex: 1},
});
