import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Icon} from '../../ui/Icon';
import {ListRow} from '../../ui/ListRow';
import type {MarkTarget} from './markTarget';
import {useMarkActions} from './useMarkActions';
import {useMark} from './useMarks';
import {YearChooser} from './YearChooser';

interface FirstVisitRowProps {
  target: MarkTarget;
}

export function FirstVisitRow({target}: FirstVisitRowProps): ReactElement {
  const {t} = useTranslation();
  const year = useMark(target.kind, target.refId)?.firstVisitedYear ?? null;
  const {setVisitYear} = useMarkActions();
  const [isExpanded, setIsExpanded] = useState(false);

  function handleSelect(selectedYear: number | null): void {
    setIsExpanded(false);
    setVisitYear(target, selectedYear);
  }

  return (
    <>
      <ListRow
        icon="calendar-blank-outline"
        title={t('marks.firstVisited')}
        value={year === null ? t('marks.addYear') : String(year)}
        trailing={
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textMuted"
          />
        }
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <YearChooser year={year} onSelect={handleSelect} />}
    </>
  );
}
