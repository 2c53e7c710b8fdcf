import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';

import type {Country} from '../../domain/places';
import {useSetting} from '../../hooks/useSettings';
import {ActionRow} from '../../ui/ActionRow';
import type {CardRow, CardSection} from '../../ui/CardList';
import {SectionHeader} from '../../ui/SectionHeader';
import {CityRow} from '../places/CityRow';
import type {PlaceActions} from '../places/usePlaceActions';
import type {CountryContent} from './useCountryContent';

export function useCitySection(
  {iso2, isDisputed}: Country,
  {cities, selectedCity}: CountryContent,
  actions: PlaceActions,
): CardSection {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSearchable = useSetting('showDisputed') || !isDisputed;

  const rows: CardRow[] = cities.map(city => ({
    key: String(city.id),
    type: 'city',
    render: () => (
      <CityRow
        city={city}
        actions={actions}
        isSelected={city === selectedCity}
      />
    ),
  }));
  if (isSearchable) {
    rows.push({
      key: 'add',
      type: 'action',
      render: () => (
        <ActionRow
          icon="plus"
          label={t('cities.add')}
          onPress={() => navigation.navigate('CitySearch', {countryIso2: iso2})}
        />
      ),
    });
  }
  return {
    key: 'cities',
    header: <SectionHeader title={t('country.cities')} />,
    rows,
  };
}
