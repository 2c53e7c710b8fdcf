import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useAnnouncement} from '../hooks/useAnnouncement';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';

export interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the close button. */
  trailing?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  trailing,
  onClose,
}: SheetHeaderProps): ReactElement {
  const {t} = useTranslation();
  useAnnouncement(title);
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" maxFontSizeMultiplier={1.5}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('common.close')}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  texts: {flex: 1},
});
