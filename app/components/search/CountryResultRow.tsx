import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useLocale} from '../../providers/LocaleProvider';
import type {CountryMatch} from '../../services/reference/countries';
import {describeCountry} from '../marks/describeCountry';
import {createCountryTarget} from '../marks/markTarget';
import {PlaceRow} from '../places/PlaceRow';
import type {PlaceActions} from '../places/usePlaceActions';

interface CountryResultRowProps {
  match: CountryMatch;
  query: string;
  actions: PlaceActions;
}

export function CountryResultRow({
  match: {country, alternateName},
  query,
  actions,
}: CountryResultRowProps): ReactElement {
  const {t} = useTranslation();
  const target = createCountryTarget(country.iso2, useLocale());
  const description = describeCountry(country, t);
  return (
    <PlaceRow
      target={target}
      subtitle={description}
      location={description}
      query={query}
      alternateName={alternateName}
      detailLabel={t('marks.aboutCountry', {country: target.name})}
      actions={actions}
    />
  );
}
