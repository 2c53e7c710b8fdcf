import {useNavigation} from '@react-navigation/native';
import {keepPreviousData, useQuery} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {MarkMap} from '../../domain/marks';
import type {UnescoSite} from '../../domain/places';
import {selectSiteCountry} from '../../domain/unescoSites';
import type {UnescoVisit} from '../../domain/userData';
import {useRetainedKeys} from '../../hooks/useRetainedKeys';
import {useDatabases} from '../../providers/DatabasesContext';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {getCountryName} from '../../services/reference/countries';
import {getSitesByIds} from '../../services/storage/unescoSiteRepository';
import {SPACING} from '../../styles/tokens';
import {AppText} from '../../ui/AppText';
import {Button} from '../../ui/Button';
import {CardList, type CardSection} from '../../ui/CardList';
import {EmptyState} from '../../ui/EmptyState';
import {Flag} from '../../ui/Flag';
import {PendingQueries} from '../../ui/PendingQueries';
import {SectionHeader} from '../../ui/SectionHeader';
import {SiteRow} from '../country/SiteRow';
import {useMarks} from '../marks/useMarks';

interface VisitedSiteListProps {
  visits: readonly UnescoVisit[];
}

/** A transboundary site appears once. */
function groupSitesByCountry(
  sites: readonly UnescoSite[],
  countryMarks: MarkMap,
): Map<string, UnescoSite[]> {
  const sitesByIso2 = new Map<string, UnescoSite[]>();
  for (const site of sites) {
    const iso2 = selectSiteCountry(site, countryMarks);
    sitesByIso2.set(iso2, [...(sitesByIso2.get(iso2) ?? []), site]);
  }
  return sitesByIso2;
}

export function VisitedSiteList({visits}: VisitedSiteListProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const {compareText} = useFormatters();
  const {bottom} = useSafeAreaInsets();
  const {referenceDatabase} = useDatabases();
  const countryMarks = useMarks('country');
  const visitsBySiteId = new Map(visits.map(visit => [visit.siteId, visit]));
  const siteIds = [...useRetainedKeys([...visitsBySiteId.keys()])];
  const sitesQuery = useQuery({
    queryKey: ['sitesByIds', siteIds.join(), locale],
    queryFn: () => getSitesByIds(referenceDatabase, siteIds, locale),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  if (!sitesQuery.data) {
    return <PendingQueries queries={[sitesQuery]} />;
  }
  if (sitesQuery.data.length === 0) {
    return (
      <EmptyState
        icon="bank"
        title={t('stats.visitedSites.emptyTitle')}
        message={t('stats.visitedSites.emptyMessage')}>
        <Button
          icon="magnify"
          label={t('stats.visitedSites.emptyAction')}
          onPress={() => navigation.navigate('Search')}
        />
      </EmptyState>
    );
  }

  const sections = [...groupSitesByCountry(sitesQuery.data, countryMarks)]
    .map(([iso2, sites]) => ({iso2, sites, name: getCountryName(iso2, locale)}))
    .sort((left, right) => compareText(left.name, right.name))
    .map<CardSection>(({iso2, sites, name}) => ({
      key: iso2,
      header: (
        <SectionHeader
          title={name}
          trailing={<Flag iso2={iso2} width={24} />}
        />
      ),
      rows: sites.map(site => ({
        key: String(site.id),
        type: 'site',
        render: () => (
          <SiteRow site={site} visit={visitsBySiteId.get(site.id)} />
        ),
      })),
    }));

  return (
    <CardList
      sections={sections}
      bottomPadding={bottom + SPACING.xl}
      ListHeaderComponent={
        <AppText color="textMuted">
          {t('stats.visitedSites.count', {count: visits.length})}
        </AppText>
      }
    />
  );
}
