import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useRetainedKeys} from '../../hooks/useRetainedKeys';
import {ActionRow} from '../../ui/ActionRow';
import type {CardRow, CardSection} from '../../ui/CardList';
import {SectionHeader} from '../../ui/SectionHeader';

const PREVIEW_ROW_COUNT = 5;

interface ChecklistOptions {
  title: string;
  showAllLabel: string;
  rows: readonly CardRow[];
  markedKeys: readonly string[];
  visitedCount: number;
}

/** Returns a section that shows its first rows and its marked rows until the user asks for all. */
export function useChecklistSection({
  title,
  showAllLabel,
  rows,
  markedKeys,
  visitedCount,
}: ChecklistOptions): CardSection {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const retainedKeys = useRetainedKeys(markedKeys);
  const previewRows = rows.filter(
    (row, index) => index < PREVIEW_ROW_COUNT || retainedKeys.has(row.key),
  );
  const showAllRow: CardRow = {
    key: 'showAll',
    type: 'action',
    render: () => (
      <ActionRow
        icon="chevron-down"
        label={showAllLabel}
        onPress={() => setIsExpanded(true)}
      />
    ),
  };
  const hidesRows = !isExpanded && rows.length > previewRows.length + 1;

  return {
    key: title,
    header: (
      <SectionHeader
        title={title}
        detail={t('country.progress', {
          visited: visitedCount,
          total: rows.length,
        })}
      />
    ),
    rows: hidesRows ? [...previewRows, showAllRow] : rows,
  };
}
