import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {isRightToLeft, RIGHT_TO_LEFT_MARK} from '../../domain/locales';
import {WORLD_COUNTRY_COUNT} from '../../domain/progress';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {TEXT_VARIANTS} from '../../styles/typography';
import {AppText} from '../../ui/AppText';

interface ProgressFigureProps {
  visitedCount: number;
  percentage: number;
}

/** "26 / 195 · 13.3%" as one text. */
export function ProgressFigure({
  visitedCount,
  percentage,
}: ProgressFigureProps): ReactElement {
  const {formatNumber, formatPercentage} = useFormatters();
  const locale = useLocale();
  const totalText = ` / ${formatNumber(WORLD_COUNTRY_COUNT)} · `;
  return (
    <AppText variant="display">
      {isRightToLeft(locale) && RIGHT_TO_LEFT_MARK}
      {formatNumber(visitedCount)}
      <AppText
        variant="subheading"
        color="textMuted"
        maxFontSizeMultiplier={1.4}
        style={styles.suffix}>
        {totalText}
      </AppText>
      <AppText
        variant="subheading"
        color="accentText"
        maxFontSizeMultiplier={1.4}
        style={styles.suffix}>
        {formatPercentage(percentage)}
      </AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  // On Android, a nested text's line height applies to the whole line.
  suffix: {lineHeight: TEXT_VARIANTS.display.lineHeight},
});
