import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {YearReview} from '../../domain/yearReview';
import {useFormatters} from '../../providers/LocaleProvider';
import {countSovereignCountries} from '../../services/reference/countries';
import {createThemedStyles} from '../../styles/createThemedStyles';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {FlagRow} from '../trips/FlagRow';
import {TripMap} from '../trips/TripMap';

const FLAG_SLOT_COUNT = 7;

interface YearCardProps {
  review: YearReview;
  /** Fills a parent of fixed size, and ignores the system's text size. */
  isPoster?: boolean;
}

export function YearCard({review, isPoster}: YearCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {formatNumber} = useFormatters();
  const firstTimeCount = countSovereignCountries(review.firstTimeIso2s);
  const scaleLimit = {maxFontSizeMultiplier: isPoster ? 1 : 1.5};
  const figures = [
    {
      labelKey: 'countries',
      count: countSovereignCountries(review.countryIso2s),
    },
    {labelKey: 'cities', count: review.cityIds.length},
    {labelKey: 'trips', count: review.tripCount},
    {labelKey: 'days', count: review.dayCount},
  ] as const;

  return (
    <View style={[styles.card, isPoster && styles.poster]}>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant="display"
          maxFontSizeMultiplier={1}
          style={isPoster ? styles.posterYear : styles.year}>
          {review.year}
        </AppText>
        <AppText variant="bodyStrong" color="textMuted" {...scaleLimit}>
          {firstTimeCount > 0
            ? t('stats.review.newCountries', {count: firstTimeCount})
            : t('stats.review.tagline')}
        </AppText>
      </View>
      <View style={isPoster ? styles.posterMap : styles.map}>
        <TripMap countryIso2s={review.countryIso2s} />
      </View>
      <View style={styles.figures}>
        {figures.map(({labelKey, count}) => (
          <View key={labelKey} accessible>
            <AppText variant="title" color="accentText" {...scaleLimit}>
              {formatNumber(count)}
            </AppText>
            <AppText variant="caption" color="textMuted" {...scaleLimit}>
              {t(`stats.review.${labelKey}`, {count})}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <FlagRow iso2s={review.countryIso2s} slotCount={FLAG_SLOT_COUNT} />
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1}>
          {t('common.appName')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {backgroundColor: colors.surface},
  poster: {flex: 1, paddingVertical: SPACING.xl},
  heading: {paddingHorizontal: 20, paddingVertical: SPACING.lg},
  year: {fontSize: 60, lineHeight: 72},
  posterYear: {fontSize: 84, lineHeight: 100},
  map: {aspectRatio: 1.6},
  posterMap: {flex: 1},
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: 20,
    paddingTop: SPACING.lg,
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.lg,
  },
}));
