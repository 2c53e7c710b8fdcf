import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useUnescoVisits} from '../../hooks/useUnescoVisits';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {ScreenHeader} from '../../ui/ScreenHeader';
import {VisitedSiteList} from './VisitedSiteList';

export function VisitedSitesScreen(): ReactElement {
  const {t} = useTranslation();
  const visitsQuery = useUnescoVisits();
  return (
    <Screen>
      <ScreenHeader title={t('stats.sites')} />
      {visitsQuery.data ? (
        <VisitedSiteList visits={visitsQuery.data} />
      ) : (
        <PendingQueries queries={[visitsQuery]} />
      )}
    </Screen>
  );
}
