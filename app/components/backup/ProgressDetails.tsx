import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AnnouncedText} from '../../ui/AnnouncedText';
import {AppText} from '../../ui/AppText';
import {ProgressBar} from '../../ui/ProgressBar';
import {formatByteCount} from './formatByteCount';
import type {ProgressStep} from './useOperationDialog';

interface ProgressDetailsProps {
  step: ProgressStep;
}

/** A bar for a transfer, and a spinner for a phase of unknown length. */
export function ProgressDetails({step}: ProgressDetailsProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const label = t(`backup.progress.${step.phase}`);

  if (!('byteCount' in step)) {
    return (
      <View style={styles.container}>
        <View style={styles.spinnerRow}>
          <ActivityIndicator aria-hidden color={colors.accentText} />
          <AnnouncedText variant="bodyStrong" style={styles.label}>
            {label}
          </AnnouncedText>
        </View>
      </View>
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.transferRow}>
        <AnnouncedText variant="bodyStrong">{label}</AnnouncedText>
        <AppText variant="caption" color="textMuted" style={styles.figures}>
          {t('backup.progress.transferred', {
            transferred: formatByteCount(t, step.transferredByteCount),
            total: formatByteCount(t, step.byteCount),
          })}
        </AppText>
      </View>
      <ProgressBar
        fraction={step.transferredByteCount / step.byteCount}
        accessibilityLabel={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Both layouts have this height, so Cancel does not move between phases.
  container: {
    minHeight: 48,
    justifyContent: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
  },
  spinnerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  label: {flexShrink: 1},
  transferRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  figures: {fontVariant: ['tabular-nums']},
});
