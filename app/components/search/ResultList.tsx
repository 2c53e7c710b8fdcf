import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';

import {ActionRow} from '../../ui/ActionRow';
import type {CardRow, CardSection} from '../../ui/CardList';
import {EmptyState} from '../../ui/EmptyState';
import {SectionHeader} from '../../ui/SectionHeader';
import {ResultScrollView} from './ResultScrollView';

const PREVIEW_ROW_COUNT = 4;

/** Longer than the interval between keystrokes, so a screen reader announces only the final count. */
const ANNOUNCEMENT_DELAY_MS = 1000;

export interface ResultGroup {
  title: string;
  rows: readonly CardRow[];
}

interface ResultListProps {
  query: string;
  groups: readonly ResultGroup[];
  /** Drawn above the groups. */
  header?: ReactElement;
}

/** Each group but the last shows its first rows and "Show more", so none hides the groups below. */
export function ResultList({
  query,
  groups,
  header,
}: ResultListProps): ReactElement {
  const {t} = useTranslation();
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);
  const resultCount = groups.reduce((sum, {rows}) => sum + rows.length, 0);

  useEffect(() => {
    if (query.trim() === '') {
      return;
    }
    const timer = setTimeout(
      () =>
        AccessibilityInfo.announceForAccessibility(
          t('search.resultCount', {count: resultCount}),
        ),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [query, resultCount, t]);

  function createSection(
    {title, rows}: ResultGroup,
    isLast: boolean,
  ): CardSection {
    const section = {key: title, header: <SectionHeader title={title} />, rows};
    const expansionKey = `${title}/${query}`;
    const hiddenCount = rows.length - PREVIEW_ROW_COUNT;
    if (isLast || hiddenCount <= 1 || expandedKeys.includes(expansionKey)) {
      return section;
    }
    const moreRow: CardRow = {
      key: 'more',
      type: 'action',
      render: () => (
        <ActionRow
          icon="chevron-down"
          label={t('search.showMore', {count: hiddenCount})}
          onPress={() => setExpandedKeys([...expandedKeys, expansionKey])}
        />
      ),
    };
    return {...section, rows: [...rows.slice(0, PREVIEW_ROW_COUNT), moreRow]};
  }

  if (resultCount === 0) {
    return (
      <EmptyState
        icon="map-marker-question-outline"
        title={t('search.noResultsTitle')}
        message={t('search.noResultsMessage')}
      />
    );
  }
  return (
    <ResultScrollView
      query={query}
      sections={groups
        .filter(({rows}) => rows.length > 0)
        .map((group, index, {length}) =>
          createSection(group, index === length - 1),
        )}
      header={header}
    />
  );
}
