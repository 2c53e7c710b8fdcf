import {useNavigation} from '@react-navigation/native';
import {useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';

import {getToday, getYear} from '../../domain/dates';
import type {TripSummary} from '../../domain/trips';
import {computeTripStats} from '../../domain/tripStats';
import {useTabScrollToTop} from '../../hooks/useTabScrollToTop';
import type {CityCounts} from '../../services/storage/cityRepository';
import {SPACING} from '../../styles/tokens';
import {Button} from '../../ui/Button';
import {useWorldProgress} from '../marks/useMarks';
import {ContinentBars} from './ContinentBars';
import {FirstActionCard} from './FirstActionCard';
import {StatTiles} from './StatTiles';
import {useTravelHistory} from './useTravelHistory';
import {WorldCard} from './WorldCard';

interface StatsContentProps {
  trips: readonly TripSummary[];
  cityCounts: CityCounts;
  siteCount: number;
}

export function StatsContent({
  trips,
  cityCounts,
  siteCount,
}: StatsContentProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasCountries = useWorldProgress().visitedCount > 0;
  const history = useTravelHistory(trips);
  const currentYear = getYear(getToday());
  const tripStats = useMemo(
    () => computeTripStats(history, currentYear),
    [currentYear, history],
  );
  const {reviewYear} = tripStats;
  useTabScrollToTop(animated =>
    scrollViewRef.current?.scrollTo({y: 0, animated}),
  );

  return (
    <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
      <WorldCard />
      {!hasCountries && (
        <FirstActionCard
          action="firstCountry"
          isPrimary
          onPress={() => navigation.navigate('CountryChecklist')}
        />
      )}
      {reviewYear !== null && (
        <Button
          label={t('stats.openReview', {year: reviewYear})}
          icon="creation"
          onPress={() =>
            navigation.navigate('YearInReview', {year: reviewYear})
          }
        />
      )}
      <ContinentBars />
      <StatTiles
        tripStats={tripStats}
        tripCount={trips.length}
        cityCounts={cityCounts}
        siteCount={siteCount}
      />
      {trips.length === 0 && (
        <FirstActionCard
          action="firstTrip"
          isPrimary={hasCountries && reviewYear === null}
          onPress={() => navigation.navigate('TripEditor')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
