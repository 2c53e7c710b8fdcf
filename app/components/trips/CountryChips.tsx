import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {Flag} from '../../ui/Flag';

interface CountryChipsProps {
  iso2s: readonly string[];
}

/** Wrapping chips, each of which opens its country. */
export function CountryChips({iso2s}: CountryChipsProps): ReactElement {
  const navigation = useNavigation();
  const locale = useLocale();
  return (
    <View style={styles.chips}>
      {iso2s.map(iso2 => (
        <Chip
          key={iso2}
          label={getCountryName(iso2, locale)}
          leading={<Flag iso2={iso2} width={20} />}
          onPress={() => navigation.navigate('CountryDetail', {iso2})}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
