import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CityMatch} from '../../../domain/places';
import {useLocale} from '../../../providers/LocaleProvider';
import {getCountryName} from '../../../services/reference/countries';
import {CheckboxMark} from '../../../ui/CheckboxMark';
import {Flag} from '../../../ui/Flag';
import {HighlightedText} from '../../../ui/HighlightedText';
import {ListRow} from '../../../ui/ListRow';

interface CityOptionProps {
  match: CityMatch;
  query: string;
  isSelected: boolean;
  onPress: () => void;
}

export function CityOption({
  match: {city, alternateName},
  query,
  isSelected,
  onPress,
}: CityOptionProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const separator = t('common.listSeparator');
  const name = alternateName ? `${alternateName} · ${city.name}` : city.name;
  const location = [city.admin1, getCountryName(city.countryIso2, locale)]
    .filter(Boolean)
    .join(separator);
  return (
    <ListRow
      role="checkbox"
      aria-label={[name, location].join(separator)}
      aria-checked={isSelected}
      leading={<Flag iso2={city.countryIso2} />}
      title={<HighlightedText text={name} query={query} />}
      subtitle={location}
      trailing={<CheckboxMark isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}
