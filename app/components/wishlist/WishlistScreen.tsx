import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  filterWishItems,
  WISH_FILTERS,
  type WishFilter,
} from '../../domain/wishes';
import {TopBar} from '../../navigation/TopBar';
import {SPACING} from '../../styles/tokens';
import {EmptyState} from '../../ui/EmptyState';
import {FloatingAddButton} from '../../ui/FloatingAddButton';
import {PendingQueries} from '../../ui/PendingQueries';
import {Screen} from '../../ui/Screen';
import {SegmentedControl} from '../../ui/SegmentedControl';
import {TabList} from '../../ui/TabList';
import {TabTitle} from '../../ui/TabTitle';
import {useWishActions} from './useWishActions';
import {useWishItems} from './useWishItems';
import {WishCard} from './WishCard';
import {WishlistEmptyState} from './WishlistEmptyState';

export function WishlistScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const itemsQuery = useWishItems();
  const items = itemsQuery.data ?? [];
  const {toggleItem} = useWishActions();
  const [filter, setFilter] = useState<WishFilter>('all');
  const hasItems = items.length > 0;

  function openNewItem(): void {
    // The Done filter would hide the item that is about to be added.
    setFilter(filter === 'done' ? 'all' : filter);
    navigation.navigate('WishEditor');
  }

  function renderContent(): ReactElement {
    if (!itemsQuery.isSuccess) {
      return <PendingQueries queries={[itemsQuery]} />;
    }
    if (!hasItems) {
      return <WishlistEmptyState onAdd={openNewItem} />;
    }
    const visibleItems = filterWishItems(items, filter);
    if (visibleItems.length === 0) {
      return (
        <EmptyState
          icon={
            filter === 'open'
              ? 'party-popper'
              : 'checkbox-marked-circle-outline'
          }
          title={t(`wishlist.empty.${filter}.title`)}
          message={t(`wishlist.empty.${filter}.message`)}
        />
      );
    }
    return (
      <TabList
        key={filter}
        data={visibleItems}
        keyExtractor={item => item.id}
        renderItem={({item}) => <WishCard item={item} onToggle={toggleItem} />}
      />
    );
  }

  const summary = t('wishlist.summary', {
    doneCount: filterWishItems(items, 'done').length,
    totalCount: items.length,
  });

  return (
    <Screen>
      <TopBar />
      <View style={styles.header}>
        <TabTitle
          title={t('tabs.wishlist')}
          subtitle={hasItems ? summary : undefined}
          trailing={
            hasItems && (
              <SegmentedControl
                options={WISH_FILTERS.map(value => ({
                  value,
                  label: t(`wishlist.filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )
          }
        />
      </View>
      {renderContent()}
      {hasItems && (
        <FloatingAddButton label={t('wishlist.add')} onPress={openNewItem} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SPACING.lg},
});
