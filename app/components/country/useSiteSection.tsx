import {useTranslation} from 'react-i18next';

import type {CardSection} from '../../ui/CardList';
import {SiteRow} from './SiteRow';
import {useChecklistSection} from './useChecklistSection';
import type {CountryContent} from './useCountryContent';

export function useSiteSection({sites, visits}: CountryContent): CardSection {
  const {t} = useTranslation();
  const visitsBySiteId = new Map(visits.map(visit => [visit.siteId, visit]));
  const visitedSites = sites.filter(site => visitsBySiteId.has(site.id));

  return useChecklistSection({
    title: t('country.sites'),
    showAllLabel: t('country.showAllSites'),
    rows: sites.map(site => ({
      key: String(site.id),
      type: 'site',
      render: () => <SiteRow site={site} visit={visitsBySiteId.get(site.id)} />,
    })),
    markedKeys: visitedSites.map(site => String(site.id)),
    visitedCount: visitedSites.length,
  });
}
