import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useSetting} from '../../hooks/useSettings';
import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {Flag} from '../../ui/Flag';
import {SectionHeader} from '../../ui/SectionHeader';
import {getHiddenIso2s} from '../map/hiddenCountries';

interface NeighbourChipsProps {
  iso2s: readonly string[];
}

export function NeighbourChips({
  iso2s,
}: NeighbourChipsProps): ReactElement | null {
  const {t} = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const hiddenIso2s = getHiddenIso2s(useSetting('showDisputed'));
  const visibleIso2s = iso2s.filter(iso2 => !hiddenIso2s.has(iso2));

  if (visibleIso2s.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.header}>
        <SectionHeader title={t('country.neighbours')} />
      </View>
      <ChipRow>
        {visibleIso2s.map(iso2 => (
          <Chip
            key={iso2}
            label={getCountryName(iso2, locale)}
            leading={<Flag iso2={iso2} width={20} />}
            onPress={() =>
              navigation.dispatch(StackActions.push('CountryDetail', {iso2}))
            }
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  header: {marginBottom: -SPACING.xs, paddingHorizontal: SPACING.lg},
});
