import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {SPACING} from '../../styles/tokens';
import {Chip} from '../../ui/Chip';
import {FieldLabel} from '../../ui/FieldLabel';
import {Flag} from '../../ui/Flag';
import {Icon} from '../../ui/Icon';
import {CountryPickerSheet} from './CountryPickerSheet';

interface CountriesFieldProps {
  iso2s: readonly string[];
  onChange: (iso2s: string[]) => void;
}

/** A form field of removable country chips, with the searchable picker. */
export function CountriesField({
  iso2s,
  onChange,
}: CountriesFieldProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function toggleCountry(iso2: string): void {
    onChange(
      iso2s.includes(iso2)
        ? iso2s.filter(other => other !== iso2)
        : [...iso2s, iso2],
    );
  }

  return (
    <View>
      <FieldLabel label={t('countryPicker.title')} />
      <View style={styles.chips}>
        {iso2s.map(iso2 => {
          const name = getCountryName(iso2, locale);
          return (
            <Chip
              key={iso2}
              label={name}
              accessibilityLabel={t('common.remove', {name})}
              leading={<Flag iso2={iso2} width={20} />}
              trailingIcon="close"
              onPress={() => toggleCountry(iso2)}
            />
          );
        })}
        <Chip
          label={t('countryPicker.add')}
          variant="muted"
          leading={<Icon name="plus" size={16} color="accentText" />}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <CountryPickerSheet
          selectedIso2s={iso2s}
          onToggle={toggleCountry}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});
