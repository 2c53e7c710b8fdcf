import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getToday} from '../../domain/dates';
import {isUpcoming} from '../../domain/trips';
import type {DateRange} from '../../domain/userData';
import {Badge} from './Badge';

interface UpcomingBadgeProps {
  trip: DateRange;
}

/** Renders nothing for a trip that has started. */
export function UpcomingBadge({trip}: UpcomingBadgeProps): ReactElement | null {
  const {t} = useTranslation();
  return isUpcoming(trip, getToday()) ? (
    <Badge label={t('trips.upcoming')} icon="airplane-takeoff" variant="soft" />
  ) : null;
}
