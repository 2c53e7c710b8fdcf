import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {type ReactElement, useRef} from 'react';
import {StyleSheet} from 'react-native';

import {useTabScrollToTop} from '../hooks/useTabScrollToTop';
import {LIST_DRAW_DISTANCE, SPACING} from '../styles/tokens';
import {ADD_BUTTON_CLEARANCE} from './FloatingAddButton';

/** A tab's list: it clears the add button, and scrolls to the top on a second tap of the tab. */
export function TabList<Item>(listProps: FlashListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  useTabScrollToTop(animated => listRef.current?.scrollToTop({animated}));
  return (
    <FlashList
      ref={listRef}
      // By default the list would keep a new first item above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      drawDistance={LIST_DRAW_DISTANCE}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE},
});
