import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import {countPhotos} from '../../domain/travelBook/scope';
import type {BookSummary} from '../../domain/travelBook/summary';
import {useTheme} from '../../providers/ThemeProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {ProgressBar} from '../../ui/ProgressBar';
import {ScreenFooter} from '../../ui/ScreenFooter';
import {ScreenScrollView} from '../../ui/ScreenScrollView';
import {BookCover} from './BookCover';
import type {BookProgress} from './exportBook';

/** The bar stays here during the conversion, which reports no progress. */
const PRINTING_FRACTION = 0.9;

interface ProgressStepProps {
  summary: BookSummary;
  /** Null until the export reports any. */
  progress: BookProgress | null;
  onCancel: () => void;
}

function getFraction(progress: BookProgress, hasPhotos: boolean): number {
  const photoShare = hasPhotos ? 0.7 : 0;
  const phaseFraction = progress.completedCount / progress.totalCount;
  switch (progress.phase) {
    case 'photos':
      return photoShare * phaseFraction;
    case 'pages':
      return photoShare + (PRINTING_FRACTION - photoShare) * phaseFraction;
    case 'printing':
      return PRINTING_FRACTION;
  }
}

export function ProgressStep({
  summary,
  progress,
  onCancel,
}: ProgressStepProps): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const title = t('travelBook.progress.title');
  const hasPhotos = countPhotos(summary.trips) > 0;
  return (
    <>
      <ScreenScrollView contentStyle={styles.content}>
        <BookCover summary={summary} />
        <View style={styles.status}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <ProgressBar
            fraction={progress ? getFraction(progress, hasPhotos) : 0}
            accessibilityLabel={title}
          />
          <View style={styles.phase}>
            <ActivityIndicator aria-hidden color={colors.accentText} />
            <AppText color="textMuted" style={styles.phaseText}>
              {progress
                ? t(`travelBook.progress.${progress.phase}`, {
                    position: progress.completedCount + 1,
                    total: progress.totalCount,
                  })
                : t('common.loading')}
            </AppText>
          </View>
        </View>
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
  content: {gap: SPACING.xxl, paddingTop: SPACING.md},
  status: {gap: SPACING.lg, paddingHorizontal: SPACING.xl},
  phase: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm},
  phaseText: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
