import {useNavigation} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {selectSiteCountry} from '../../../domain/unescoSites';
import type {CalendarDate} from '../../../domain/userData';
import {useDatabases} from '../../../providers/DatabasesContext';
import {useFormatters, useLocale} from '../../../providers/LocaleProvider';
import {getSitesByIds} from '../../../services/storage/unescoSiteRepository';
import {IconTile} from '../../../ui/IconTile';
import {useMarks} from '../../marks/useMarks';
import {VisitEntry} from './VisitEntry';

interface SiteVisitEntryProps {
  siteId: number;
  date: CalendarDate;
}

export function SiteVisitEntry({
  siteId,
  date,
}: SiteVisitEntryProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const locale = useLocale();
  const {formatDate} = useFormatters();
  const {referenceDatabase} = useDatabases();
  const {data: sites, isFetching} = useQuery({
    queryKey: ['timelineSite', siteId, locale],
    queryFn: () => getSitesByIds(referenceDatabase, [siteId], locale),
  });
  const site = sites?.at(0);
  const countryMarks = useMarks('country');
  const iso2 = site && selectSiteCountry(site, countryMarks);

  return (
    <VisitEntry
      title={
        site?.name ?? (isFetching ? '…' : t('trips.timeline.unknownPlace'))
      }
      subtitle={`${t('trips.timeline.site')} · ${formatDate(date)}`}
      leading={<IconTile icon="bank" size={32} />}
      onPress={
        iso2 ? () => navigation.navigate('CountryDetail', {iso2}) : undefined
      }
    />
  );
}
