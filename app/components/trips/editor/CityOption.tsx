import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {CityMatch} from '../../../domain/places';
import {useLocale} from '../../../providers/LocaleProvider';
import {CheckboxMark} from '../../../ui/CheckboxMark';
import {Flag} from '../../../ui/Flag';
import {HighlightedText} from '../../../ui/HighlightedText';
import {ListRow} from '../../../ui/ListRow';
import {describeCityLocation, formatMatchName} from '../../places/describeCity';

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
  const name = formatMatchName(city.name, alternateName);
  const location = describeCityLocation(city, locale, t);
  return (
    <ListRow
      role="checkbox"
      aria-label={[name, location].join(t('common.listSeparator'))}
      aria-checked={isSelected}
      leading={<Flag iso2={city.countryIso2} />}
      title={<HighlightedText text={name} query={query} />}
      subtitle={location}
      trailing={<CheckboxMark isChecked={isSelected} />}
      onPress={onPress}
    />
  );
}
