import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItemInfo,
} from '@shopify/flash-list';
import {useMemo, type ReactElement, type Ref} from 'react';
import {StyleSheet, View} from 'react-native';

import {LIST_DRAW_DISTANCE, SPACING} from '../styles/tokens';
import {CardSegment} from './CardSegment';

/** The bottom padding that lets the last row scroll clear of a snackbar. */
export const SNACKBAR_CLEARANCE = 88;

export interface CardRow {
  /** Unique within its section. */
  key: string;
  /** Rows of one type recycle each other's views. */
  type: string;
  render: () => ReactElement;
}

export interface CardSection {
  key: string;
  /** Drawn above the card. Without it, a gap separates the card from the previous one. */
  header?: ReactElement;
  rows: readonly CardRow[];
}

export type CardListRef = FlashListRef<CardRow>;

interface CardListProps extends Omit<
  FlashListProps<CardRow>,
  'data' | 'renderItem' | 'ref'
> {
  ref?: Ref<CardListRef>;
  sections: readonly CardSection[];
  bottomPadding: number;
}

// By default the list would keep a new first item above the visible area.
const CONTENT_POSITION = {disabled: true};

/** A screenful in one layout pass. The default of 2 takes six, each over every item of a long list. */
const FIRST_RENDER = {initialDrawBatchSize: 12};

/** Returns the section's header or gap, and then each row inside its segment of the card. */
export function flattenSection({key, header, rows}: CardSection): CardRow[] {
  return [
    {
      key,
      type: header ? 'header' : 'gap',
      render: () => header ?? <View style={styles.gap} />,
    },
    ...rows.map((row, index) => ({
      key: `${key}/${row.key}`,
      type: row.type,
      render: () => (
        <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
          {row.render()}
        </CardSegment>
      ),
    })),
  ];
}

function getItemKey(item: CardRow): string {
  return item.key;
}

function getItemType(item: CardRow): string {
  return item.type;
}

function renderItem({item}: ListRenderItemInfo<CardRow>): ReactElement {
  return item.render();
}

/** A virtualized list with one card per section. Each section's header or gap takes one index. */
export function CardList({
  sections,
  bottomPadding,
  ...listProps
}: CardListProps): ReactElement {
  const items = useMemo(() => sections.flatMap(flattenSection), [sections]);
  return (
    <FlashList
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      maintainVisibleContentPosition={CONTENT_POSITION}
      drawDistance={LIST_DRAW_DISTANCE}
      overrideProps={FIRST_RENDER}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: SPACING.lg,
        paddingBottom: bottomPadding,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  gap: {height: SPACING.md},
});
