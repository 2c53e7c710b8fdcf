import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';

interface PickerListProps<Item> extends Pick<
  FlashListProps<Item>,
  'data' | 'keyExtractor' | 'renderItem'
> {
  /** The query that `data` matches. A change scrolls to the best match. */
  query: string;
  emptyMessage: string;
}

export function PickerList<Item>({
  query,
  emptyMessage,
  ...listProps
}: PickerListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      ListEmptyComponent={
        <AppText
          color="textMuted"
          isCentered
          numberOfLines={4}
          style={styles.message}>
          {emptyMessage}
        </AppText>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  message: {padding: SPACING.xxl},
});
