import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useSetting} from '../../hooks/useSettings';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {
  getCountries,
  getCountryName,
  searchCountries,
} from '../../services/reference/countries';
import {CheckboxMark} from '../../ui/CheckboxMark';
import {Flag} from '../../ui/Flag';
import {HighlightedText} from '../../ui/HighlightedText';
import {ListRow} from '../../ui/ListRow';
import {PickerList} from '../../ui/PickerList';
import {PickerSheet} from '../../ui/PickerSheet';

interface CountryPickerSheetProps {
  selectedIso2s: readonly string[];
  onToggle: (iso2: string) => void;
  onClose: () => void;
}

export function CountryPickerSheet({
  selectedIso2s,
  onToggle,
  onClose,
}: CountryPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {compareText} = useFormatters();
  const showDisputed = useSetting('showDisputed');
  const [query, setQuery] = useState('');

  const sortedIso2s = useMemo(
    () =>
      getCountries()
        .filter(country => showDisputed || !country.isDisputed)
        .map(country => country.iso2)
        .sort((first, second) =>
          compareText(
            getCountryName(first, locale),
            getCountryName(second, locale),
          ),
        ),
    [compareText, locale, showDisputed],
  );
  const iso2s =
    query.trim() === ''
      ? sortedIso2s
      : searchCountries(query, {locale, showDisputed}).map(
          match => match.country.iso2,
        );

  function renderRow({item: iso2}: {item: string}): ReactElement {
    const name = getCountryName(iso2, locale);
    const isSelected = selectedIso2s.includes(iso2);
    return (
      <ListRow
        role="checkbox"
        aria-label={name}
        aria-checked={isSelected}
        leading={<Flag iso2={iso2} />}
        title={<HighlightedText text={name} query={query} />}
        trailing={<CheckboxMark isChecked={isSelected} />}
        onPress={() => onToggle(iso2)}
      />
    );
  }

  return (
    <PickerSheet
      title={t('countryPicker.title')}
      searchLabel={t('countryPicker.search')}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}>
      <PickerList
        data={iso2s}
        keyExtractor={String}
        renderItem={renderRow}
        query={query}
        emptyMessage={t('countryPicker.noResults', {query})}
      />
    </PickerSheet>
  );
}
