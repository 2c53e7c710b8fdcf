import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Country} from '../../domain/places';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {getCapitalName} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';

interface CountryFactsProps {
  country: Country;
}

/** The population has all its digits: Hermes on iOS has no compact number notation. */
export function CountryFacts({country}: CountryFactsProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const isStacked = useIsTextLarge();
  const capital = getCapitalName(country.iso2, useLocale());
  const facts = [
    {label: t('country.capital'), value: capital},
    {
      label: t('country.area'),
      value: t('country.areaValue', {area: formatNumber(country.areaKm2)}),
    },
    {label: t('country.population'), value: formatNumber(country.population)},
  ].filter(({value}) => value !== null);

  return (
    <View style={[styles.facts, !isStacked && styles.inlineFacts]}>
      {facts.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={[label, value].join(t('common.listSeparator'))}
          style={styles.fact}>
          <AppText variant="bodyStrong">{value}</AppText>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {gap: SPACING.md, padding: SPACING.lg},
  inlineFacts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  fact: {flexGrow: 1, maxWidth: '100%'},
});
