import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {changesMark, type PlannedMark} from '../../domain/import/planMarks';
import {useLocale} from '../../providers/LocaleProvider';
import {Flag} from '../../ui/Flag';
import {StatusPill} from '../marks/StatusPill';
import {getParentNames, getPlaceName, joinDetails} from './placeLabels';
import {PlannedRow} from './PlannedRow';

interface PlannedMarkRowProps {
  mark: PlannedMark;
  onToggle: () => void;
}

export function PlannedMarkRow({
  mark,
  onToggle,
}: PlannedMarkRowProps): ReactElement {
  const {t} = useTranslation();
  const locale = useLocale();
  const {place, value, savedMark, proposedBy} = mark;
  const isChange = changesMark(mark);

  return (
    <PlannedRow
      picture={<Flag iso2={place.countryIso2} />}
      title={getPlaceName(place, locale)}
      subtitle={joinDetails([
        getParentNames(place, locale).join(t('common.listSeparator')),
        isChange &&
          proposedBy &&
          t('importExport.preview.proposedBy', {
            name: getPlaceName(proposedBy, locale),
          }),
        savedMark &&
          savedMark.status !== value.status &&
          t('importExport.preview.previousStatus', {
            status: t(`status.${savedMark.status}`),
          }),
        value.firstVisitedYear?.toString(),
      ])}
      trailing={<StatusPill status={value.status} />}
      trailingText={t(`status.${value.status}`)}
      isChange={isChange}
      isExcluded={mark.isExcluded}
      onToggle={onToggle}
    />
  );
}
