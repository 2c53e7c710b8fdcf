import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {City} from '../../../domain/places';
import type {TripPlaces} from '../../../domain/trips';
import {useLocale} from '../../../providers/LocaleProvider';
import {getCountryName} from '../../../services/reference/countries';
import {Chip} from '../../../ui/Chip';
import {ChipRow} from '../../../ui/ChipRow';
import {ErrorState} from '../../../ui/ErrorState';
import {Flag} from '../../../ui/Flag';
import {LoadingState} from '../../../ui/LoadingState';
import {PickerList} from '../../../ui/PickerList';
import {PickerSheet} from '../../../ui/PickerSheet';
import {useCitySearch} from '../../search/useCitySearch';
import {CityOption} from './CityOption';

interface CityPickerSheetProps {
  places: TripPlaces;
  onToggle: (city: City) => void;
  onClose: () => void;
}

/** Searches every city. With a blank query, it suggests the largest cities of one of the trip's countries. */
export function CityPickerSheet({
  places,
  onToggle,
  onClose,
}: CityPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const [query, setQuery] = useState('');
  const [chosenIso2, setChosenIso2] = useState<string>();
  const suggestionIso2 =
    query.trim() === '' ? (chosenIso2 ?? places.countryIso2s.at(0)) : undefined;
  const {data: result, isError, refetch} = useCitySearch(query, suggestionIso2);

  function renderResults(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refetch} />;
    }
    if (!result) {
      return <LoadingState />;
    }
    return (
      <PickerList
        // Another country's suggestions start at the top.
        key={chosenIso2}
        data={result.matches}
        keyExtractor={match => String(match.city.id)}
        query={result.query}
        emptyMessage={
          result.query.trim() === ''
            ? t('trips.cityPicker.prompt')
            : t('trips.cityPicker.noResults', {query: result.query})
        }
        renderItem={({item}) => (
          <CityOption
            match={item}
            query={result.query}
            isSelected={places.cityIds.includes(item.city.id)}
            onPress={() => onToggle(item.city)}
          />
        )}
      />
    );
  }

  return (
    <PickerSheet
      title={t('trips.cities')}
      searchLabel={t('trips.cityPicker.search')}
      query={query}
      onChangeQuery={setQuery}
      onClose={onClose}>
      {suggestionIso2 !== undefined && places.countryIso2s.length > 1 && (
        <ChipRow>
          {places.countryIso2s.map(iso2 => (
            <Chip
              key={iso2}
              variant="muted"
              label={getCountryName(iso2, locale)}
              leading={<Flag iso2={iso2} width={20} />}
              isSelected={iso2 === suggestionIso2}
              onPress={() => setChosenIso2(iso2)}
            />
          ))}
        </ChipRow>
      )}
      {renderResults()}
    </PickerSheet>
  );
}
