import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {useServices} from '../../providers/ServicesContext';
import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {ProgressBar} from '../../ui/ProgressBar';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenScrollView} from '../../ui/ScreenScrollView';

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
    <>
      <ScreenScrollView contentStyle={styles.content}>
        <Card style={styles.card}>
          {/* Extracting an archive reports no progress, so the bar alone would look stuck. */}
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <ProgressBar fraction={fraction} accessibilityLabel={title} />
          <AppText color="textMuted" isCentered>
            {t('backup.progress.keepOpen')}
          </AppText>
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={onCancel}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  card: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxl,
  },
});
