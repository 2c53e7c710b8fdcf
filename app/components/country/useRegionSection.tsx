import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {isVisited} from '../../domain/marks';
import {useLocale} from '../../providers/LocaleProvider';
import {getRegions} from '../../services/reference/regions';
import type {CardSection} from '../../ui/CardList';
import {useMarks} from '../marks/useMarks';
import type {PlaceActions} from '../places/usePlaceActions';
import {RegionRow} from './RegionRow';
import {useChecklistSection} from './useChecklistSection';

export function useRegionSection(
  iso2: string,
  actions: PlaceActions,
): CardSection {
  const {t} = useTranslation();
  const locale = useLocale();
  const marks = useMarks('region');
  const regions = useMemo(() => getRegions(iso2, locale), [iso2, locale]);
  const markedIds = regions.map(({id}) => id).filter(id => marks.has(id));

  return useChecklistSection({
    title: t('country.regions'),
    showAllLabel: t('country.showAllRegions'),
    rows: regions.map(region => ({
      key: region.id,
      type: 'region',
      render: () => <RegionRow region={region} actions={actions} />,
    })),
    markedKeys: markedIds,
    visitedCount: markedIds.filter(id => isVisited(marks.get(id)?.status))
      .length,
  });
}
