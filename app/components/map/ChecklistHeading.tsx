import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isVisited} from '../../domain/marks';
import {SectionHeader} from '../../ui/SectionHeader';
import {useMarks} from '../marks/useMarks';
import type {ChecklistSection} from './checklistItems';

interface ChecklistHeadingProps {
  section: ChecklistSection;
  iso2s: readonly string[];
}

export function ChecklistHeading({
  section,
  iso2s,
}: ChecklistHeadingProps): ReactElement {
  const {t} = useTranslation();
  const marks = useMarks('country');
  const visitedCount = iso2s.filter(iso2 =>
    isVisited(marks.get(iso2)?.status),
  ).length;
  return (
    <SectionHeader
      title={t(`map.checklist.${section}`)}
      detail={t('map.visitedOfTotal', {
        visited: visitedCount,
        total: iso2s.length,
      })}
    />
  );
}
