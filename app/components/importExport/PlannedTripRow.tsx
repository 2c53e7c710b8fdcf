import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  changesTrip,
  hasConflictingNote,
  type PlannedTrip,
} from '../../domain/import/planTrips';
import {useFormatters, useLocale} from '../../providers/LocaleProvider';
import {IconTile} from '../../ui/IconTile';
import {getPlaceName, joinDetails} from './placeLabels';
import {PlannedRow} from './PlannedRow';

interface PlannedTripRowProps {
  plannedTrip: PlannedTrip;
  onToggle: () => void;
}

export function PlannedTripRow({
  plannedTrip,
  onToggle,
}: PlannedTripRowProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {formatDateRange} = useFormatters();
  const {trip, savedTrip, addedPlaces, photoCount, excessPhotoCount} =
    plannedTrip;
  const isChange = changesTrip(plannedTrip);
  const countryNames = addedPlaces
    .filter(({kind}) => kind === 'country')
    .map(place => getPlaceName(place, locale));
  const cityCount = addedPlaces.length - countryNames.length;
  const subtitleLines = [
    joinDetails([
      formatDateRange(savedTrip ?? trip),
      isChange && savedTrip && t('importExport.preview.mergesIntoTrip'),
    ]),
    joinDetails([
      countryNames.join(t('common.listSeparator')),
      cityCount > 0 && t('importExport.counts.city', {count: cityCount}),
    ]),
    joinDetails([
      photoCount > 0 && t('importExport.counts.photo', {count: photoCount}),
      excessPhotoCount > 0 &&
        t('importExport.preview.excessPhotos', {count: excessPhotoCount}),
    ]),
    hasConflictingNote(plannedTrip) && t('importExport.preview.keepsSavedNote'),
  ];
  return (
    <PlannedRow
      picture={<IconTile icon="bag-suitcase-outline" size={28} />}
      title={(savedTrip ?? trip).name}
      subtitle={subtitleLines.filter(Boolean).join('\n')}
      isChange={isChange}
      isExcluded={plannedTrip.isExcluded}
      onToggle={onToggle}
    />
  );
}
