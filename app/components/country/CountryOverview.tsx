import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Country} from '../../domain/places';
import {useLocale} from '../../providers/LocaleProvider';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Flag} from '../../ui/Flag';
import {RowGroup} from '../../ui/RowGroup';
import {describeCountry} from '../marks/describeCountry';
import {FirstVisitRow} from '../marks/FirstVisitRow';
import {createCountryTarget} from '../marks/markTarget';
import {StatusButtons} from '../marks/StatusButtons';
import {CountryFacts} from './CountryFacts';
import {NeighbourChips} from './NeighbourChips';

interface CountryOverviewProps {
  country: Country;
}

/** The name, the status, the facts and the neighbours. */
export const CountryOverview = memo(function CountryOverviewView({
  country,
}: CountryOverviewProps): ReactElement {
  const {t} = useTranslation();
  const target = createCountryTarget(country.iso2, useLocale());
  return (
    <>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Flag iso2={country.iso2} width={52} />
          <View style={styles.titles}>
            <AppText role="heading" variant="title">
              {target.name}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {describeCountry(country, t)}
            </AppText>
          </View>
        </View>
        <StatusButtons target={target} />
        <RowGroup>
          <CountryFacts country={country} />
          <FirstVisitRow target={target} />
        </RowGroup>
      </View>
      <NeighbourChips iso2s={country.neighbours} />
    </>
  );
});

const styles = StyleSheet.create({
  summary: {gap: SPACING.md, paddingHorizontal: SPACING.lg},
  // A name that does not fit beside the flag goes under it.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: {maxWidth: '100%'},
});
