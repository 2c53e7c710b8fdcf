import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {City} from '../../domain/places';
import {useLocale} from '../../providers/LocaleProvider';
import {ActionRow} from '../../ui/ActionRow';
import {createCountryTarget} from '../marks/markTarget';
import {useMarkActions} from '../marks/useMarkActions';
import {useMarks} from '../marks/useMarks';

interface MarkCountryRowProps {
  iso2: string;
  cities: readonly City[];
}

/** Offers to mark the country: Lived if one of its `cities` is, and otherwise Been. */
export function MarkCountryRow({
  iso2,
  cities,
}: MarkCountryRowProps): ReactElement {
  const {t} = useTranslation();
  const cityMarks = useMarks('city');
  const {setStatus} = useMarkActions();
  const target = createCountryTarget(iso2, useLocale());

  function markCountry(): void {
    const hasLivedCity = cities.some(
      city => cityMarks.get(String(city.id))?.status === 'lived',
    );
    setStatus(target, hasLivedCity ? 'lived' : 'been');
  }

  return (
    <ActionRow
      icon="flag-plus-outline"
      label={t('marks.markCountryToo', {country: target.name})}
      onPress={markCountry}
    />
  );
}
