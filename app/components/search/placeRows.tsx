import type {TFunction} from 'i18next';

import type {Locale} from '../../domain/locales';
import type {CityMatch} from '../../domain/places';
import {
  getCountryName,
  type CountryMatch,
} from '../../services/reference/countries';
import type {CardRow} from '../../ui/CardList';
import {describeCountry} from '../marks/describeCountry';
import {createCityTarget, createCountryTarget} from '../marks/markTarget';
import {describeCityLocation} from '../places/describeCity';
import {PlaceRow} from '../places/PlaceRow';
import type {PlaceActions} from '../places/usePlaceActions';

interface PlaceRowContext {
  query: string;
  actions: PlaceActions;
  locale: Locale;
  t: TFunction;
}

/** Countries and cities have one type and one component, so a keystroke recycles rows and mounts none. */
const ROW_TYPE = 'place';

export function createCountryRows(
  matches: readonly CountryMatch[],
  {query, actions, locale, t}: PlaceRowContext,
): CardRow[] {
  return matches.map(({country, alternateName}) => ({
    key: country.iso2,
    type: ROW_TYPE,
    render() {
      const target = createCountryTarget(country.iso2, locale);
      return (
        <PlaceRow
          target={target}
          location={describeCountry(country, t)}
          query={query}
          alternateName={alternateName}
          detailLabel={t('marks.aboutCountry', {country: target.name})}
          actions={actions}
        />
      );
    },
  }));
}

export function createCityRows(
  matches: readonly CityMatch[],
  {query, actions, locale, t}: PlaceRowContext,
): CardRow[] {
  return matches.map(({city, alternateName}) => ({
    key: String(city.id),
    type: ROW_TYPE,
    render: () => (
      <PlaceRow
        target={createCityTarget(city)}
        location={describeCityLocation(city, locale, t)}
        query={query}
        alternateName={alternateName}
        detailLabel={t('cities.openCity', {
          city: city.name,
          country: getCountryName(city.countryIso2, locale),
        })}
        actions={actions}
      />
    ),
  }));
}
