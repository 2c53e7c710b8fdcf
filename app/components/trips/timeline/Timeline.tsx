import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {
  buildTimeline,
  type TimelineEntry,
  type TimelineYear,
} from '../../../domain/timeline';
import type {TripSummary} from '../../../domain/trips';
import type {UnescoVisit} from '../../../domain/userData';
import {TabList} from '../../../ui/TabList';
import {useMarks} from '../../marks/useMarks';
import {AddTripButton} from '../AddTripButton';
import {TripsEmptyState} from '../TripsEmptyState';
import {FirstVisitEntry} from './FirstVisitEntry';
import {SiteVisitEntry} from './SiteVisitEntry';
import {TripEntry} from './TripEntry';
import {YearHeader} from './YearHeader';

type TimelineRow = TimelineEntry | {type: 'year'; group: TimelineYear};

interface TimelineProps {
  trips: readonly TripSummary[];
  unescoVisits: readonly UnescoVisit[];
}

function renderRow({item}: {item: TimelineRow}): ReactElement {
  switch (item.type) {
    case 'year':
      return <YearHeader group={item.group} />;
    case 'trip':
      return <TripEntry trip={item.trip} />;
    case 'siteVisit':
      return <SiteVisitEntry siteId={item.siteId} date={item.date} />;
    case 'firstVisit':
      return <FirstVisitEntry mark={item.mark} />;
  }
}

export function Timeline({trips, unescoVisits}: TimelineProps): ReactElement {
  const {t} = useTranslation();
  const countryMarks = useMarks('country');
  const regionMarks = useMarks('region');
  const cityMarks = useMarks('city');

  const rows = useMemo(() => {
    const marks = [
      ...countryMarks.values(),
      ...regionMarks.values(),
      ...cityMarks.values(),
    ];
    return buildTimeline({trips, marks, unescoVisits}).flatMap<TimelineRow>(
      group => [{type: 'year', group}, ...group.entries],
    );
  }, [cityMarks, countryMarks, regionMarks, trips, unescoVisits]);

  if (rows.length === 0) {
    return (
      <TripsEmptyState
        title={t('trips.timeline.emptyTitle')}
        message={t('trips.timeline.emptyMessage')}
      />
    );
  }
  return (
    <>
      <TabList
        data={rows}
        getItemType={row => row.type}
        renderItem={renderRow}
      />
      <AddTripButton />
    </>
  );
}
