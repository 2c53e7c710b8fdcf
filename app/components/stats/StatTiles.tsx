import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getVisitedRefIds} from '../../domain/marks';
import type {Streaks} from '../../domain/streaks';
import type {TripStats} from '../../domain/tripStats';
import type {TabParamList} from '../../navigation/routes';
import {useFormatters} from '../../providers/LocaleProvider';
import type {CityCounts} from '../../services/storage/cityRepository';
import {SPACING} from '../../styles/tokens';
import {useMarks, useWorldProgress} from '../marks/useMarks';
import {StatTile} from './StatTile';

interface StatTilesProps {
  tripStats: TripStats;
  tripCount: number;
  cityCounts: CityCounts;
  siteCount: number;
}

export function StatTiles({
  tripStats: {streaks, daysAbroad},
  tripCount,
  cityCounts,
  siteCount,
}: StatTilesProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber} = useFormatters();
  const regionCount = getVisitedRefIds(useMarks('region')).length;
  const {territoryCount} = useWorldProgress();

  function openTab(screen: keyof TabParamList): void {
    navigation.navigate('Tabs', {screen});
  }

  function describeStreaks({
    current: {startYear, endYear},
    best,
  }: Streaks): string {
    return t('stats.bestStreak', {
      years: startYear === endYear ? endYear : `${startYear}–${endYear}`,
      best: best.yearCount,
    });
  }

  return (
    <View style={styles.grid}>
      <StatTile
        icon="fire"
        label={t('stats.streak')}
        value={t('stats.years', {count: streaks?.current.yearCount ?? 0})}
        detail={streaks ? describeStreaks(streaks) : undefined}
        onPress={() => openTab('Trips')}
      />
      <StatTile
        icon="calendar-blank"
        label={t('stats.daysAbroad')}
        value={formatNumber(daysAbroad)}
        detail={
          tripCount > 0 ? t('trips.tripCount', {count: tripCount}) : undefined
        }
        onPress={() => openTab('Trips')}
      />
      <StatTile
        icon="city-variant"
        label={t('stats.cities')}
        value={formatNumber(cityCounts.cityCount)}
        detail={
          cityCounts.cityCount > 0
            ? t('stats.inCountries', {count: cityCounts.countryCount})
            : undefined
        }
        onPress={() => openTab('Cities')}
      />
      <StatTile
        icon="map-marker-radius"
        label={t('stats.regions')}
        value={formatNumber(regionCount)}
        onPress={() => openTab('Map')}
      />
      <StatTile
        icon="bank"
        label={t('stats.sites')}
        value={formatNumber(siteCount)}
        onPress={() => navigation.navigate('VisitedSites')}
      />
      <StatTile
        icon="island"
        label={t('map.checklist.territories')}
        value={formatNumber(territoryCount)}
        onPress={() => navigation.navigate('CountryChecklist')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
});
