import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useServices} from '../../providers/ServicesContext';
import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {ProgressBar} from '../../ui/ProgressBar';

interface ProgressStepProps {
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function ProgressStep({
  title,
  fraction,
  onCancel,
}: ProgressStepProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device} = useServices();
  // Storing a large export's photos takes minutes.
  useEffect(() => device.keepScreenAwake(), [device]);

  return (
    <View style={styles.container}>
      {/* Extracting an archive reports no progress, so the bar alone would look stuck. */}
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <ProgressBar fraction={fraction} accessibilityLabel={title} />
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xxl + SPACING.lg,
    paddingBottom: SPACING.xxl,
  },
});
