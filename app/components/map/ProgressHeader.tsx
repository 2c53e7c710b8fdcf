import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getWorldPercentage, WORLD_COUNTRY_COUNT} from '../../domain/progress';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useFormatters} from '../../providers/LocaleProvider';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {RADIUS, SHADOWS, SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {ProgressBar} from '../../ui/ProgressBar';
import {Touchable} from '../../ui/Touchable';
import {ProgressFigure} from '../marks/ProgressFigure';
import {useWorldProgress} from '../marks/useMarks';
import {useCountUp} from './useCountUp';

/** The card over the map that reads "26 / 195 · 13.3%" and leads to Stats. */
export function ProgressHeader(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const {formatPercentage} = useFormatters();
  const {visitedCount, percentage} = useWorldProgress();
  const displayedCount = useCountUp(visitedCount, !useIsFocused());
  const isTextLarge = useIsTextLarge();

  return (
    <Touchable
      aria-label={t('map.progress', {
        visited: visitedCount,
        total: WORLD_COUNTRY_COUNT,
        percentage: formatPercentage(percentage),
      })}
      onPress={() => navigation.navigate('Tabs', {screen: 'Stats'})}
      style={styles.card}>
      <View style={styles.row}>
        <ProgressFigure
          visitedCount={displayedCount}
          percentage={getWorldPercentage(displayedCount)}
        />
        {!isTextLarge && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.3}>
            {t('map.ofTheWorld')}
          </AppText>
        )}
      </View>
      <ProgressBar fraction={displayedCount / WORLD_COUNTRY_COUNT} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: 2,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: 14,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
}));
