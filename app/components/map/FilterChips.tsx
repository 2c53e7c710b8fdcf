import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {MarkStatus} from '../../domain/userData';
import {useSetting} from '../../hooks/useSettings';
import {useFormatters} from '../../providers/LocaleProvider';
import {Chip} from '../../ui/Chip';
import {ChipRow} from '../../ui/ChipRow';
import {Icon} from '../../ui/Icon';
import {STATUS_ICONS} from '../marks/statusIcons';
import {useMarks} from '../marks/useMarks';
import {getHiddenIso2s} from './hiddenCountries';
import {selectMapStatuses, type StatusFilter} from './mapStatuses';

const FILTER_STATUSES: readonly MarkStatus[] = ['been', 'lived', 'want'];

interface FilterChipsProps {
  filter: StatusFilter;
  onChange: (filter: StatusFilter) => void;
}

/** Each status's chip counts the countries and territories that it shows. */
export function FilterChips({
  filter,
  onChange,
}: FilterChipsProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const countryMarks = useMarks('country');
  const hiddenIso2s = getHiddenIso2s(useSetting('showDisputed'));

  return (
    <ChipRow>
      <Chip
        label={t('map.filterAll')}
        variant="floating"
        isSelected={filter === 'all'}
        onPress={() => onChange('all')}
      />
      {FILTER_STATUSES.map(status => {
        const isSelected = filter === status;
        const {size} = selectMapStatuses([countryMarks], status, hiddenIso2s);
        return (
          <Chip
            key={status}
            label={`${t(`status.${status}`)} ${formatNumber(size)}`}
            leading={
              <Icon
                name={STATUS_ICONS[status]}
                size={14}
                color={isSelected ? 'background' : status}
              />
            }
            variant="floating"
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? 'all' : status)}
          />
        );
      })}
    </ChipRow>
  );
}
