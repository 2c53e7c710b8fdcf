import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useRef, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {WishItem} from '../../domain/userData';
import {SPACING} from '../../styles/tokens';
import {ADD_BUTTON_CLEARANCE} from '../../ui/FloatingAddButton';
import {useWishActions} from './useWishActions';
import {WishCard} from './WishCard';

interface WishCardListProps {
  items: readonly WishItem[];
}

export function WishCardList({items}: WishCardListProps): ReactElement {
  const listRef = useRef<FlashListRef<WishItem>>(null);
  const {toggleItem} = useWishActions();
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.id}
      renderItem={({item}) => <WishCard item={item} onToggle={toggleItem} />}
      // By default the list would keep a new first item above the visible area.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg, paddingBottom: ADD_BUTTON_CLEARANCE},
});
