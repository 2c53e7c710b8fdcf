import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {countMarkedCities} from '../../domain/cityGroups';
import type {City} from '../../domain/places';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {IconButton} from '../../ui/IconButton';
import {useMarks} from '../marks/useMarks';

const NO_BREAK_SPACE = '\u00A0';

interface CitiesTitleProps {
  cities: readonly City[];
  isAnyExpanded: boolean;
  onToggleAll: () => void;
}

/** The counter has a line of its own, so its changing length never wraps the button and moves the rows. */
export function CitiesTitle({
  cities,
  isAnyExpanded,
  onToggleAll,
}: CitiesTitleProps): ReactElement {
  const {t} = useTranslation();
  const cityMarks = useMarks('city');
  const {visitedCount, countryCount, wantCount} = useMemo(
    () => countMarkedCities(cities, cityMarks),
    [cities, cityMarks],
  );
  const summary = t('cities.summary', {
    count: visitedCount,
    countries: t('cities.summaryCountries', {count: countryCount}),
  });
  const wantSummary = t('cities.summaryWant', {count: wantCount}).replace(
    / /g,
    NO_BREAK_SPACE,
  );

  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title" style={styles.title}>
          {t('tabs.cities')}
        </AppText>
        <IconButton
          icon={
            isAnyExpanded ? 'unfold-less-horizontal' : 'unfold-more-horizontal'
          }
          color="textMuted"
          label={t(isAnyExpanded ? 'cities.collapseAll' : 'cities.expandAll')}
          onPress={onToggleAll}
        />
      </View>
      <AppText variant="caption" color="textMuted">
        {wantCount > 0 ? `${summary} ${wantSummary}` : summary}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -SPACING.xs,
  },
  title: {flex: 1, paddingVertical: SPACING.xs},
});
