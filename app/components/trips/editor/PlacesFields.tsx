import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {City} from '../../../domain/places';
import {
  addTripCity,
  selectTripCities,
  setTripCountries,
  type TripDraft,
  type TripPlaces,
} from '../../../domain/trips';
import {useCities} from '../../../hooks/useCities';
import {SPACING} from '../../../styles/tokens';
import {Chip} from '../../../ui/Chip';
import {FieldLabel} from '../../../ui/FieldLabel';
import {Icon} from '../../../ui/Icon';
import {MapCard} from '../../../ui/MapCard';
import {CountriesField} from '../../countryPicker/CountriesField';
import {TripMap} from '../TripMap';
import {CityPickerSheet} from './CityPickerSheet';
import {PropagationNotice} from './PropagationNotice';
import type {UpdateDraft} from './useTripDraft';

interface PlacesFieldsProps {
  draft: TripDraft;
  savedPlaces: TripPlaces | null;
  updateDraft: UpdateDraft;
}

/** The countries, the cities, their map, and what saving will mark. */
export function PlacesFields({
  draft,
  savedPlaces,
  updateDraft,
}: PlacesFieldsProps): ReactElement {
  const {t} = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {countryIso2s, cityIds} = draft;
  const {data: loadedCities} = useCities(cityIds);
  // A stable array keeps the map from redrawing on each keystroke in another field.
  const cities = useMemo(
    () => selectTripCities(cityIds, loadedCities ?? []),
    [cityIds, loadedCities],
  );

  function toggleCity(city: City): void {
    updateDraft(current =>
      current.cityIds.includes(city.id)
        ? {cityIds: current.cityIds.filter(id => id !== city.id)}
        : addTripCity(current, city),
    );
  }

  return (
    <View style={styles.fields}>
      <CountriesField
        iso2s={countryIso2s}
        onChange={iso2s =>
          updateDraft(current => setTripCountries(current, iso2s, cities))
        }
      />
      <View>
        <FieldLabel label={t('trips.cities')} />
        <View style={styles.chips}>
          {cities.map(city => (
            <Chip
              key={city.id}
              label={city.name}
              accessibilityLabel={t('common.remove', {name: city.name})}
              trailingIcon="close"
              onPress={() => toggleCity(city)}
            />
          ))}
          <Chip
            label={t('trips.editor.addCities')}
            variant="muted"
            leading={<Icon name="plus" size={16} color="accentText" />}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
      </View>
      {countryIso2s.length > 0 && (
        <MapCard>
          <View style={styles.map}>
            <TripMap countryIso2s={countryIso2s} cities={cities} />
          </View>
          <PropagationNotice
            draft={draft}
            savedPlaces={savedPlaces}
            cities={cities}
          />
        </MapCard>
      )}
      {isPickerOpen && (
        <CityPickerSheet
          places={draft}
          onToggle={toggleCity}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: {gap: SPACING.lg},
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
  map: {height: 132},
});
